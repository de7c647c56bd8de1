import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { Card } from './Card.jsx';

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
  });
