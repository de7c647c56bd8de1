import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { Tag } from '../common/Tag.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

/** `traits` and `facts` come from `listTagTexts`. */
export function InstitutionTags({ kind, traits, facts }) {
  return (
    <WrappingRow style={styles.tags}>
      {traits.map((trait) => (
        <Tag key={trait} text={trait} tone={KIND_APPEARANCES[kind].tone} />
      ))}
      {facts.map((fact) => (
        <Tag key={fact} text={fact} />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: 6, rowGap: 6, marginTop: 4 },
});
