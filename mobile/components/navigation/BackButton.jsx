import { useTranslation } from 'react-i18next';

import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { IconButton } from '../common/IconButton.jsx';

export function BackButton(iconButtonProps) {
  const { t } = useTranslation();
  const { closeView } = useViewNavigation();
  return (
    <IconButton
      icon="chevron-back"
      color="primary"
      label={t('common.back')}
      onPress={closeView}
      {...iconButtonProps}
    />
  );
}
