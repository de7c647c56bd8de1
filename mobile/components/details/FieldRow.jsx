import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatSpokenField } from '../../helpers/institutionFields.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { AppText } from '../common/AppText.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { FieldValue } from '../institution/FieldValue.jsx';

const LABEL_WIDTH = 72;
const MIN_VALUE_WIDTH = 120;

export function FieldRow({ field }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const copyText = useCopyText();

  return (
    <View style={styles.row}>
      <WrappingRow accessible aria-label={formatSpokenField(t, field)} style={styles.field}>
        <AppText
          variant="subtitle"
          color="textSecondary"
          style={{ width: LABEL_WIDTH * fontScale }}
        >
          {field.label}
        </AppText>
        <WrappingRow style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
          <FieldValue field={field} />
        </WrappingRow>
      </WrappingRow>
      {Boolean(field.copyText) && (
        <IconButton
          icon="copy-outline"
          iconSize={20}
          color="outline"
          label={t('actions.copyField', { field: field.label })}
          onPress={() => copyText(field.copyText)}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16 },
  field: { flex: 1, paddingVertical: 12 },
  value: { flexGrow: 1, flexShrink: 1 },
  copyButton: { marginRight: -12 },
});
