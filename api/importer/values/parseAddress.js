import { getRegion } from '@baeumgil/core';

import { findRegionCode, findRegionPrefix, MERGED_REGION_NAME } from './regionNames.js';

const SEJONG = { region: '36', district: '세종시' };
const DISTRICT_NAME = /^[가-힣]{1,4}[시군구]$/;

/** Districts that were renamed, merged or moved whole, keyed by their former region and name. */
const FORMER_DISTRICTS = {
  '28 남구': { region: '28', district: '미추홀구' },
  '41 여주군': { region: '41', district: '여주시' },
  '43 청원군': { region: '43', district: '청주시' },
  '44 당진군': { region: '44', district: '당진시' },
  '47 군위군': { region: '27', district: '군위군' },
};

/** A road, its numbered side street if any, and a building number: `대영로 226번길 15-1`. */
const ROAD_AND_BUILDING_NUMBER =
  /[가-힣\d.·]{1,20}[로길]( ?\d+ ?[가-힣]{0,2}길)? ?\d+(-\d+)?(?![\d동가로리]|-\d| ?[가-힣]{0,2}길)/;

export function hasBuildingNumber(text) {
  return ROAD_AND_BUILDING_NUMBER.test(text);
}

/** Returns a key that is unique to a district; names such as 중구 recur across regions. */
export function getDistrictKey({ region, district }) {
  return `${region} ${district}`;
}

function createAddress({ region, district }, words) {
  const address = words.join(' ').replace(/ [,.] /g, ', ');
  const building = address.match(ROAD_AND_BUILDING_NUMBER)?.[0].replaceAll(' ', '');
  const buildingKey = building ? `${getDistrictKey({ region, district })} ${building}` : null;
  return { region, district, address, buildingKey };
}

function parseAddressWords([regionName, ...words]) {
  const [district = '', ...streetWords] = words;
  const region = findRegionCode(regionName, district);
  if (region === SEJONG.region) return createAddress(SEJONG, [getRegion(region).name, ...words]);
  if (!region || !DISTRICT_NAME.test(district)) return null;

  const area = FORMER_DISTRICTS[getDistrictKey({ region, district })] ?? { region, district };
  const currentName = regionName === MERGED_REGION_NAME ? regionName : getRegion(area.region).name;
  return createAddress(area, [currentName, area.district, ...streetWords]);
}

/**
 * Returns `{region, district, address, buildingKey}`, or null without a region and a district.
 * `address` has the region's current full name. `buildingKey` is equal for all spellings of one
 * road address, and null without a building number. `regionHint` is any text that starts with a
 * region name; it supplies the region of an address that omits it.
 */
export function parseAddress(text, regionHint = '') {
  // A campus label or a postal code may precede the address.
  const words = text.replace(/^\s*(\([^)]*\)|\[[^\]]*\]|\d{5}\s)/, '').match(/\S+/g);
  if (!words) return null;
  return parseAddressWords(
    findRegionCode(words[0]) ? words : [findRegionPrefix(regionHint), ...words],
  );
}
