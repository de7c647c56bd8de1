import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatShortAddress, listTagTexts } from '../../helpers/institutionText.js';
import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Card } from '../common/Card.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { FavoriteStar } from './FavoriteStar.jsx';
import { HighlightedName } from './HighlightedName.jsx';
import { InstitutionTags } from './InstitutionTags.jsx';
import { LocationLine } from './LocationLine.jsx';

// Props are compared by value because a hosted reply holds copies of the rows already shown.
export const InstitutionRow = memo(function InstitutionRow({ institution, query = '' }) {
  const { t } = useTranslation();
  const { openDetails } = useViewNavigation();
  const addressText = formatShortAddress(institution);
  const { traits, facts } = listTagTexts(t, institution);
  const label = joinSpokenParts([
    institution.name,
    useDistanceText(institution),
    addressText,
    ...traits,
    ...facts,
  ]);

  return (
    <Card>
      <Touchable label={label} onPress={() => openDetails(institution)} style={styles.row}>
        <HighlightedName name={institution.name} query={query} style={styles.name} />
        <LocationLine institution={institution} addressText={addressText} />
        <InstitutionTags kind={institution.kind} traits={traits} facts={facts} />
      </Touchable>
      <FavoriteStar institution={institution} style={styles.star} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: 14 },
  name: { marginRight: 36 },
  star: { position: 'absolute', top: 2, right: 4 },
});
