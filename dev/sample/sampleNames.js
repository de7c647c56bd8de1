import { getRegion } from '@baeumgil/core';

const splitWords = (text) => text.trim().split(/\s+/);

const NATIVE_STEMS = splitWords(`
  가람 가온 고운 글벗 꽃담 꿈나래 나래 너울 누리 늘봄 늘푸른 다솜 다온 단비 도담 두루 라온 마루
  모람 미리내 바른 별하 보람 산들 새길 새롬 새봄 소담 슬기 아람 어울 여울 예솔 온누리 온새미 우람
  윤슬 으뜸 이든 이음 자람 잎새 참솔 초롱 푸른꿈 하람 한결 한울 해누리 해맑음 해밀 해오름
`);
const COMPOUND_PREFIXES = splitWords('솔 별 달 꽃 샘 숲 은 한 해 봄 들 물 금 새 큰 버들 하늘 푸른');
const COMPOUND_SUFFIXES = splitWords('빛 내 뫼 벌 재 터 뜰 마루 나루 여울 고을');
const NAME_STEMS = [
  ...NATIVE_STEMS,
  ...COMPOUND_PREFIXES.flatMap((prefix) => COMPOUND_SUFFIXES.map((suffix) => prefix + suffix)),
];

const ROAD_STEMS = splitWords(`
  배움 글방 느티 은행나무 솔바람 갈매 달맞이 별빛 새싹 무지개 들꽃 옹달샘 햇살 버들 까치내 푸른숲
`);

const NAME_SUFFIX_BY_LEVEL = {
  kindergarten: '유치원',
  elementary: '초등학교',
  middle: '중학교',
  high: '고등학교',
};

/** Returns '종로' for 종로구. A name such as 중구 is too short to trim, so it yields the region. */
function getAreaName(district) {
  return district.name.length > 2
    ? district.name.slice(0, -1)
    : getRegion(district.region).shortName;
}

export function generateSchoolName(random, district) {
  return `${getAreaName(district)}${random.pickElement(NATIVE_STEMS)}학교`;
}

/** A third of the names have no area prefix, so that names repeat across districts as real ones do. */
export function generateClassName(random, district, level) {
  const prefix = random.pickInteger(1, 3) === 1 ? '' : getAreaName(district);
  return `${prefix}${random.pickElement(NAME_STEMS)}${NAME_SUFFIX_BY_LEVEL[level]}`;
}

/** 남구 yields 남부특수교육지원센터, a name that several regions share. */
export function getDistrictCenterName(district) {
  const stem = district.name.slice(0, -1);
  return `${stem}${stem.length === 1 ? '부' : ''}특수교육지원센터`;
}

export function generateAddress(random, district) {
  // 세종 has no district level in its addresses.
  const districtPart = district.name === '세종시' ? '' : ` ${district.name}`;
  const sideStreet = random.pickInteger(1, 3) === 1 ? `${random.pickInteger(2, 60)}길` : '';
  const road = `${random.pickElement(ROAD_STEMS)}로${sideStreet}`;
  return `${getRegion(district.region).name}${districtPart} ${road} ${random.pickInteger(1, 240)}`;
}
