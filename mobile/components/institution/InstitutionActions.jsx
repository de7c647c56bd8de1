import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Button } from '../common/Button.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { CallButton } from './CallButton.jsx';

/** The wide buttons of a sheet or card. `mainAction`, 'call' or 'details', is the filled one. */
export function InstitutionActions({ institution, mainAction }) {
  const { t } = useTranslation();
  const { openDetails } = useViewNavigation();
  const getEmphasisProps = (action) =>
    action === mainAction
      ? { style: styles.mainButton }
      : { variant: 'tonal', style: styles.button };

  return (
    <WrappingRow style={styles.actions}>
      <CallButton
        institution={institution}
        label={t('actions.callNamed', { name: institution.name })}
        {...getEmphasisProps('call')}
      />
      <Button
        title={t('actions.details')}
        onPress={() => openDetails(institution)}
        {...getEmphasisProps('details')}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 8, marginTop: 12 },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 3 },
});
