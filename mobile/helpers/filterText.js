export function listLevelNames(t, { levels }) {
  return levels.map((level) => t(`categories.${level}`));
}

export function listDisabilityTypeNames(t, { disabilityTypes }) {
  return disabilityTypes.map((type) => t(`disabilityAreas.${type}`));
}

export function formatAreaFilter(t, { region, district }) {
  if (!region) return t('area.nationwide');
  return [t(`regions.${region}`), district].filter(Boolean).join(' ');
}
