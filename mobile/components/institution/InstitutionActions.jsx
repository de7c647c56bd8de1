import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Button } from '../common/Button.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { CallButton } from './CallButton.jsx';

/** The wide Call and Details buttons at the foot of a sheet or card. */
export function InstitutionActions({ institution }) {
  const { t } = useTranslation();
  const { openDetails } = useViewNavigation();
  return (
    <WrappingRow style={styles.actions}>
      <CallButton
        institution={institution}
        label={t('actions.callNamed', { name: institution.name })}
        variant="tonal"
        style={styles.callButton}
      />
      <Button
        title={t('actions.details')}
        onPress={() => openDetails(institution)}
        style={styles.detailsButton}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 8, marginTop: 12 },
  callButton: { flexGrow: 1 },
  detailsButton: { flexGrow: 3 },
});
