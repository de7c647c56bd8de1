import { StyleSheet, View } from 'react-native';

/** Lays its children out in a row that wraps on narrow screens and with large text. */
export function WrappingRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
