import { useTranslation } from 'react-i18next';

import { useInstitutionActions } from '../../hooks/useInstitutionActions.js';
import { Button } from '../common/Button.jsx';

export function CallButton({ institution, ...buttonProps }) {
  const { t } = useTranslation();
  const { canCall, openDialer } = useInstitutionActions(institution);
  return (
    <Button
      title={t('actions.call')}
      icon="call"
      isDisabled={!canCall}
      onPress={openDialer}
      {...buttonProps}
    />
  );
}
