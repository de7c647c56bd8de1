import { formatArea } from '@baeumgil/core';

/** Formats an institution as "id  name (region district)", because names alone repeat. */
export function formatInstitution({ id, name, region, district }) {
  return `${id}  ${name} (${formatArea({ region, district })})`;
}
