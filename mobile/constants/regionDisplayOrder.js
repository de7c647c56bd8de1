import { REGION_CODES } from '@baeumgil/core';
import sortBy from 'lodash/sortBy.js';

// The customary order follows the codes that 강원 and 전북 had before they were renumbered.
const FORMER_CODES = { 51: '42', 52: '45' };

export const REGION_DISPLAY_ORDER = sortBy(REGION_CODES, (code) => FORMER_CODES[code] ?? code);
