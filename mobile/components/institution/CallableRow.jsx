import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstitutionActions } from '../../hooks/useInstitutionActions.js';
import { IconButton } from '../common/IconButton.jsx';
import { CompactInstitutionRow } from './CompactInstitutionRow.jsx';

/** A `CompactInstitutionRow` with a Call button beside it. */
export function CallableRow({ institution, ...rowProps }) {
  const { t } = useTranslation();
  const { canCall, openDialer } = useInstitutionActions(institution);
  return (
    <View style={styles.container}>
      <CompactInstitutionRow institution={institution} style={styles.row} {...rowProps} />
      <IconButton
        icon="call-outline"
        color="secondary"
        label={t('actions.callNamed', { name: institution.name })}
        isDisabled={!canCall}
        onPress={openDialer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  row: { flex: 1, paddingRight: 0 },
});
