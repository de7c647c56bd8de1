const REGION_ROWS = [
  // code, name, short name, capital latitude, capital longitude, telephone area code
  ['11', '서울특별시', '서울', 37.5665, 126.978, '02'],
  ['26', '부산광역시', '부산', 35.1798, 129.075, '051'],
  ['27', '대구광역시', '대구', 35.8714, 128.6014, '053'],
  ['28', '인천광역시', '인천', 37.4563, 126.7052, '032'],
  ['29', '광주광역시', '광주', 35.1601, 126.8514, '062'],
  ['30', '대전광역시', '대전', 36.3504, 127.3845, '042'],
  ['31', '울산광역시', '울산', 35.5396, 129.3115, '052'],
  ['36', '세종특별자치시', '세종', 36.48, 127.289, '044'],
  ['41', '경기도', '경기', 37.2893, 127.0535, '031'],
  ['43', '충청북도', '충북', 36.6357, 127.4917, '043'],
  ['44', '충청남도', '충남', 36.6588, 126.6728, '041'],
  ['46', '전라남도', '전남', 34.8161, 126.4629, '061'],
  ['47', '경상북도', '경북', 36.576, 128.5056, '054'],
  ['48', '경상남도', '경남', 35.2383, 128.6924, '055'],
  ['50', '제주특별자치도', '제주', 33.489, 126.4983, '064'],
  ['51', '강원특별자치도', '강원', 37.8853, 127.7298, '033'],
  ['52', '전북특별자치도', '전북', 35.8203, 127.1088, '063'],
];

export const REGIONS = REGION_ROWS.map(([code, name, shortName, lat, lon, areaCode]) => ({
  code,
  name,
  shortName,
  capital: { lat, lon },
  areaCode,
}));

export const REGION_CODES = REGIONS.map((region) => region.code);

export const SEOUL_REGION_CODE = '11';

const regionsByCode = new Map(REGIONS.map((region) => [region.code, region]));

/** Returns the region with `code`, or undefined for an unknown code. */
export function getRegion(code) {
  return regionsByCode.get(code);
}

/** Returns the region and district, such as "서울 종로구". */
export function formatArea({ region, district }) {
  return [getRegion(region).shortName, district].filter(Boolean).join(' ');
}
