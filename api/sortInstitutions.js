const koreanCollator = new Intl.Collator('ko');

function compareCodeUnits(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Returns a copy in Korean name order; equal names are ordered by address, then by id. */
export function sortInstitutions(institutions) {
  return institutions.toSorted(
    (left, right) =>
      koreanCollator.compare(left.name, right.name) ||
      koreanCollator.compare(left.address, right.address) ||
      compareCodeUnits(left.id, right.id),
  );
}
