import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { formatSummary } from '../../helpers/institutionText.js';
import { joinVisibleParts } from '../../helpers/joinParts.js';
import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { IconTile } from '../common/IconTile.jsx';
import { ListRow } from '../common/ListRow.jsx';

/** A row with the kind's icon that opens Details. */
export function CompactInstitutionRow({ institution, ...listRowProps }) {
  const { t } = useTranslation();
  const { openDetails } = useViewNavigation();
  const distanceText = useDistanceText(institution);
  const summary = joinVisibleParts([distanceText, formatSummary(t, institution)]);
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[institution.kind]} />}
      title={institution.name}
      subtitle={summary}
      onPress={() => openDetails(institution)}
      {...listRowProps}
    />
  );
}
