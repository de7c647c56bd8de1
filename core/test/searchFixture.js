import { createSearchIndex, findMatchGroups } from '../index.js';
import { buildCenter, buildClass, buildInstitution } from './builders.js';

// name, region code, address, served districts
const SCHOOL_ROWS = [
  ['Hanbit School', '11', '12 Main St'],
  ['부산맹학교', '26', '부산광역시 동래구 배움로 1'],
  ['서울농학교', '11', '서울특별시 종로구 배움로 2'],
  ['서울맹학교', '11', '서울특별시 종로구 배움로 3'],
  ['서울애화학교', '11', '서울특별시 강북구 배움로 4'],
  ['선우학교', '41', '경기도 남양주시 배움로 5'],
  ['청주맹학교', '43', '충청북도 청주시 배움로 6'],
  ['한빛맹학교', '41', '경기도 양주시 배움로 7-1(가람동)'],
];

const CLASS_ROWS = [
  ['가람중학교', '11', '서울특별시 강남구 배움로 1'],
  ['가람초등학교', '11', '서울특별시 강남구 배움로 2'],
  ['교동초등학교', '51', '강원특별자치도 강릉시 배움로 3'],
  ['교동초등학교', '43', '충청북도 청주시 배움로 4'],
  ['군포e비즈니스고등학교', '41', '경기도 군포시 배움로 5'],
  ['나래중학교', '11', '서울특별시 강남구 배움로 6'],
  ['다솜중학교(분교)', '11', '서울특별시 노원구 배움로 7'],
  ['부산공업고등학교', '26', '부산광역시 남구 배움로 8'],
  ['부산교육대학교부설초등학교', '26', '부산광역시 연제구 배움로 9'],
  ['서울대학교사범대학부설초등학교', '11', '서울특별시 종로구 배움로 10'],
  ['인천계양초등학교상야분교장', '28', '인천광역시 계양구 배움로 11'],
  ['인천부평초등학교병설유치원', '28', '인천광역시 계양구 배움로 12'],
  ['전주교육대학교전주부설초등학교', '52', '전북특별자치도 전주시 배움로 15'],
  ['창덕여자중학교', '11', '서울특별시 중구 배움로 13'],
  ['청주여자상업고등학교', '43', '충청북도 청주시 배움로 14'],
];

const CENTER_ROWS = [
  ['남부특수교육지원센터', '26', '부산광역시 남구 배움로 1', ['남구']],
  ['동래특수교육지원센터', '26', '부산광역시 동래구 배움로 2', ['동래구']],
  ['부산특수교육지원센터', '26', '부산광역시 부산진구 배움로 3', []],
  ['북부특수교육지원센터', '26', '부산광역시 북구 배움로 4', ['북구']],
  ['서부특수교육지원센터', '26', '부산광역시 서구 배움로 5', ['서구']],
  ['서울서부특수교육지원센터', '11', '서울특별시 은평구 배움로 6', ['마포구', '은평구']],
  ['해운대특수교육지원센터', '26', '부산광역시 해운대구 배움로 7', ['해운대구']],
];

function buildRows(rows, build) {
  return rows.map(([name, region, address, servedDistricts]) =>
    build({ id: `${region}-${name}`, name, region, address, servedDistricts }),
  );
}

/** Name-sorted within each kind. The addresses are fictional. */
export const SEARCH_FIXTURE = [
  ...buildRows(SCHOOL_ROWS, buildInstitution),
  ...buildRows(CLASS_ROWS, buildClass),
  ...buildRows(CENTER_ROWS, buildCenter),
];

export function listNames(institutions) {
  return institutions.map((institution) => institution.name);
}

/** Returns `{matcher: names}`. */
export function summarizeGroups(groups) {
  return Object.fromEntries(groups.map((group) => [group.matcher, listNames(group.institutions)]));
}

/** Searches `institutions` and returns `{matcher: names}`. */
export function findNamesByMatcher(kind, query, institutions = SEARCH_FIXTURE) {
  return summarizeGroups(findMatchGroups(createSearchIndex(institutions), { kind, query }));
}
