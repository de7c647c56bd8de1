import { StyleSheet } from 'react-native';

import { AppText } from './AppText.jsx';

export function Footnote({ isCentered, children }) {
  return (
    <AppText variant="caption" color="textSecondary" style={isCentered && styles.centered}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
