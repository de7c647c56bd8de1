import { getRegion } from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

import { findMostFrequent } from './findMostFrequent.js';
import { getDistrictKey } from './values/parseAddress.js';
import { parseHomepage } from './values/parseHomepage.js';
import { findAreaCode, parsePhone } from './values/parsePhone.js';

/** Returns a function that gives a candidate's `{phone, fax, homepage}` and reports bad cells. */
export function createContactResolver(candidates, report) {
  // Some districts use a neighbouring region's area code: 부천 has 032, 경산 has 053.
  const areaCodesByDistrict = mapValues(groupBy(candidates, getDistrictKey), (members) =>
    findMostFrequent(members.map(({ phone }) => findAreaCode(phone)).filter(Boolean)),
  );

  return (candidate) => {
    const areaCode =
      areaCodesByDistrict[getDistrictKey(candidate)] ?? getRegion(candidate.region).areaCode;
    const contacts = {
      phone: parsePhone(candidate.phone, areaCode),
      fax: parsePhone(candidate.fax, areaCode),
      homepage: parseHomepage(candidate.homepage),
    };

    for (const [field, value] of Object.entries(contacts)) {
      const sourceText = candidate[field];
      if (value === null && sourceText !== '')
        report.add(`invalid-${field}`, candidate, sourceText);
    }
    return contacts;
  };
}
