import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Chevron } from '../common/Chevron.jsx';
import { CompactInstitutionRow } from '../institution/CompactInstitutionRow.jsx';

/** The rows of a sheet. A row calls `onSelect(institution)`, or without it opens Details. */
export function InstitutionLinks({ institutions, onSelect }) {
  const { openDetails } = useViewNavigation();
  const selectInstitution = onSelect ?? openDetails;
  return institutions.map((institution) => (
    <CompactInstitutionRow
      key={institution.id}
      institution={institution}
      trailing={<Chevron />}
      onPress={() => selectInstitution(institution)}
      isFlush
    />
  ));
}
