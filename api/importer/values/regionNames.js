import { REGIONS } from '@baeumgil/core';

/** 광주 and 전남 share this name since July 2026; education data still separates them. */
export const MERGED_REGION_NAME = '전남광주통합특별시';
const GWANGJU_DISTRICTS = ['동구', '서구', '남구', '북구', '광산구'];
const GWANGJU_REGION_CODE = '29';
const JEONNAM_REGION_CODE = '46';

// 광주시 is left out: it is a district of 경기도.
const REGION_CODES_BY_ALIAS = {
  서울시: '11',
  부산시: '26',
  대구시: '27',
  인천시: '28',
  대전시: '30',
  울산시: '31',
  세종시: '36',
  제주도: '50',
  강원도: '51',
  전라북도: '52',
  [MERGED_REGION_NAME]: JEONNAM_REGION_CODE,
};

const regionCodesByName = new Map([
  ...REGIONS.map((region) => [region.name, region.code]),
  ...Object.entries(REGION_CODES_BY_ALIAS),
  // Last, so that a prefix search tries 서울특별시 before 서울.
  ...REGIONS.map((region) => [region.shortName, region.code]),
]);
const REGION_NAME_PREFIX = new RegExp(`^(${[...regionCodesByName.keys()].join('|')})`);

/** Returns the code of a current, short or former region name, or undefined. */
export function findRegionCode(regionName, district) {
  const isGwangju = regionName === MERGED_REGION_NAME && GWANGJU_DISTRICTS.includes(district);
  return isGwangju ? GWANGJU_REGION_CODE : regionCodesByName.get(regionName);
}

/** Tells whether `regionName`, given without a district, can stand for `regionCode`. */
export function isNameOfRegion(regionName, regionCode) {
  const isGwangju = regionName === MERGED_REGION_NAME && regionCode === GWANGJU_REGION_CODE;
  return isGwangju || regionCodesByName.get(regionName) === regionCode;
}

/** Returns the region name that `text` starts with ('경기도' for '경기도교육청'), or ''. */
export function findRegionPrefix(text) {
  return text.match(REGION_NAME_PREFIX)?.[0] ?? '';
}

/** Removes every leading region name: '전남광주통합특별시광주서부교육지원청' has two. */
export function removeRegionPrefixes(text) {
  const prefix = findRegionPrefix(text);
  return prefix ? removeRegionPrefixes(text.slice(prefix.length)) : text;
}
