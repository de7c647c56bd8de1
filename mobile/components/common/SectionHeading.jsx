import { StyleSheet } from 'react-native';

import { AppText } from './AppText.jsx';

export function SectionHeading({ ref, children }) {
  return (
    <AppText
      ref={ref}
      accessible
      role="heading"
      variant="subtitle"
      weight="semiBold"
      color="textSecondary"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
});
