import { StyleSheet } from 'react-native';

import { AppText } from './AppText.jsx';

export function Footnote({ isCentered, children }) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      style={[styles.footnote, isCentered && styles.centered]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4 },
  centered: { textAlign: 'center' },
});
