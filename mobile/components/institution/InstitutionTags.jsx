import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { formatStatisticsYear, listFacts, listTraits } from '../../helpers/institutionText.js';
import { AppText } from '../common/AppText.jsx';
import { Tag } from '../common/Tag.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

export function InstitutionTags({ institution }) {
  const { t } = useTranslation();
  const yearText = formatStatisticsYear(t, institution);
  return (
    <WrappingRow style={styles.tags}>
      {listTraits(t, institution).map((trait) => (
        <Tag key={trait} text={trait} tone={KIND_APPEARANCES[institution.kind].tone} />
      ))}
      {listFacts(t, institution).map((fact) => (
        <Tag key={fact} text={fact} />
      ))}
      {yearText && (
        <AppText variant="caption" color="textSecondary">
          {yearText}
        </AppText>
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: 6, rowGap: 6, marginTop: 4 },
});
