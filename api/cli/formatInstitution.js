import { getRegion } from '@baeumgil/core';

/** Formats an institution as "id  name (region district)", because names alone repeat. */
export function formatInstitution({ id, name, region, district }) {
  const area = [getRegion(region).shortName, district].filter(Boolean).join(' ');
  return `${id}  ${name} (${area})`;
}
