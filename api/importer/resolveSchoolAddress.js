import { hasBuildingNumber, parseAddress } from './values/parseAddress.js';

/** The legal 동 that opens the parentheses of a detail cell: `, 한국우진학교 (중동)`. */
const NEIGHBORHOOD = /\(([가-힣][가-힣\d]*[동가])[,)]/;
const LEADING_BUILDING_NUMBER = /^(?:번길 ?)?(\d+(?:-\d+)?)/;

/**
 * Parses the address of a 학교기본정보 record, which splits it between two cells at an arbitrary
 * point and mostly repeats the school's name in the second. Returns the result of `parseAddress`.
 */
export function resolveSchoolAddress(record, locationIndex) {
  const { name, roadAddress } = record;
  const parseInRegion = (text) => parseAddress(text, record.area || record.regionalOffice);
  if (roadAddress === '') {
    return parseInRegion(`${record.lotAddress} ${record.lotAddressDetail.replace(/\.$/, '')}`);
  }

  const detail = record.roadAddressDetail.replace(/^[,\s]+/, '');
  if (!hasBuildingNumber(roadAddress)) return parseInRegion(`${roadAddress} ${detail}`);

  const neighborhood = detail.match(NEIGHBORHOOD)?.[1];
  const suffix = neighborhood && !roadAddress.endsWith(')') ? ` (${neighborhood})` : '';

  // `중앙로 212` and `6-7` can stand for 중앙로212번길 6-7; the location file tells whether they do.
  const buildingNumber = detail.match(LEADING_BUILDING_NUMBER)?.[1];
  const sideStreetAddresses = (buildingNumber ? ['번길', '길'] : []).map((streetType) =>
    parseInRegion(roadAddress.replace(/ ?(\d+)$/, `$1${streetType} ${buildingNumber}`) + suffix),
  );
  const confirmedAddress = sideStreetAddresses.find((address) =>
    locationIndex.findPoint({ name, ...address }),
  );
  return confirmedAddress ?? parseInRegion(roadAddress + suffix);
}
