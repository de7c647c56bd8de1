import { StyleSheet, View } from 'react-native';

import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { AppText } from '../common/AppText.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { SettingRow } from './SettingRow.jsx';

/** A setting with its current value, which large text moves below the title. */
export function ValueRow({ title, valueText, ...settingRowProps }) {
  const hasLargeText = useHasLargeText();
  const trailing = (
    <View style={styles.trailing}>
      {!hasLargeText && (
        <AppText variant="subtitle" color="textSecondary">
          {valueText}
        </AppText>
      )}
      <Chevron />
    </View>
  );

  return (
    <SettingRow
      title={title}
      subtitle={hasLargeText && valueText}
      label={joinSpokenParts([title, valueText])}
      trailing={trailing}
      {...settingRowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
