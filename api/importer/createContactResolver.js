import { getRegion } from '@baeumgil/core';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

import { findMostFrequent } from './findMostFrequent.js';
import { getDistrictKey } from './values/parseAddress.js';
import { parseHomepage } from './values/parseHomepage.js';
import { findAreaCode, parsePhone } from './values/parsePhone.js';

/** Returns the `usualAreaCode` of one district's candidates and the `numberCounts` of each code. */
function summarizeAreaCodes(districtCandidates) {
  const listAreaCodes = (field) =>
    districtCandidates.map((candidate) => findAreaCode(candidate[field])).filter(Boolean);
  return {
    usualAreaCode: findMostFrequent(listAreaCodes('phone')),
    numberCounts: countBy([...listAreaCodes('phone'), ...listAreaCodes('fax')]),
  };
}

/** Returns a function that gives a candidate's `{phone, fax, homepage}` and reports bad cells. */
export function createContactResolver(candidates, report) {
  // Some districts use a neighbouring region's area code: 부천 has 032, 경산 has 053.
  const summariesByDistrict = mapValues(groupBy(candidates, getDistrictKey), summarizeAreaCodes);

  function resolveNumber(candidate, field) {
    const { usualAreaCode, numberCounts } = summariesByDistrict[getDistrictKey(candidate)];
    const regionAreaCode = getRegion(candidate.region).areaCode;
    const areaCode = findAreaCode(candidate[field]);
    // Another region's code on a single number of a district is a typing error: 062 for 063.
    const isMistyped = areaCode !== regionAreaCode && numberCounts[areaCode] === 1;
    if (isMistyped && !candidate.correctedFields?.includes(field)) return null;
    return parsePhone(candidate[field], usualAreaCode ?? regionAreaCode);
  }

  return (candidate) => {
    const contacts = {
      phone: resolveNumber(candidate, 'phone'),
      fax: resolveNumber(candidate, 'fax'),
      homepage: parseHomepage(candidate.homepage),
    };

    for (const [field, value] of Object.entries(contacts)) {
      const sourceText = candidate[field];
      if (value === null && sourceText !== '') {
        report.add(`invalid-${field}`, candidate, sourceText);
      }
    }
    return contacts;
  };
}
