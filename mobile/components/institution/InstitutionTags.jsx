import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { listTagTexts } from '../../helpers/institutionText.js';
import { Tag } from '../common/Tag.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

export function InstitutionTags({ institution }) {
  const { t } = useTranslation();
  const { traits, facts } = listTagTexts(t, institution);
  return (
    <WrappingRow style={styles.tags}>
      {traits.map((trait) => (
        <Tag key={trait} text={trait} tone={KIND_APPEARANCES[institution.kind].tone} />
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
