/**
 * Flattens the first `rowCount` institutions of `sections` into list items, each either
 * `{key, section}` (a heading) or `{key, institution}`. Confirmed name matches have no heading.
 */
export function buildResultItems(sections, rowCount) {
  const items = [];
  let remainingRowCount = rowCount;
  for (const section of sections) {
    const institutions = section.institutions.slice(0, remainingRowCount);
    const hasHeading = section.isUnconfirmed || section.matchType !== 'name';
    if (hasHeading && institutions.length > 0) {
      items.push({ key: `${section.matchType}-${section.isUnconfirmed}`, section });
    }
    items.push(...institutions.map((institution) => ({ key: institution.id, institution })));
    remainingRowCount -= institutions.length;
  }
  return items;
}
