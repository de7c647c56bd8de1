// A source maps each field to the headers under which it is published. Only these columns are
// read, so the personal names in 교장명, 대표자명 and 원장명 reach neither dataset nor report.
// `keyFields` identify a row, to detect a repeated row or a second release.

const SCHOOL_COLUMNS = {
  schoolCode: ['정보공시 학교코드'],
  name: ['학교명'],
  levelCode: ['학교급코드'],
  area: ['지역'],
};
const POINT_COLUMNS = { lat: ['위도'], lon: ['경도'] };

const LEVELS_BY_CODE = { 2: 'elementary', 3: 'middle', 4: 'high', 5: 'special' };

/** Returns the level of a 학교알리미 record, or undefined; Excel turns the code `02` into `2`. */
export function getSchoolLevel({ levelCode }) {
  return LEVELS_BY_CODE[Number(levelCode)];
}

export const OFFICIAL_SOURCES = [
  {
    name: 'schools',
    title: '학교기본정보',
    columns: {
      ...SCHOOL_COLUMNS,
      ...POINT_COLUMNS,
      regionalOffice: ['시도교육청'],
      office: ['교육지원청', '지역교육청'],
      ownership: ['설립구분'],
      roadAddress: ['학교도로명 주소'],
      roadAddressDetail: ['학교도로명 상세주소'],
      phone: ['전화번호'],
      fax: ['팩스번호'],
      homepage: ['홈페이지 주소'],
      closedFlag: ['폐교여부'],
      suspendedFlag: ['휴교여부'],
    },
    optionalColumns: { lotAddress: ['주소내역'], lotAddressDetail: ['상세주소내역'] },
    keyFields: ['schoolCode'],
    requiredLevels: ['elementary', 'middle', 'high', 'special'],
  },
  {
    name: 'classCounts',
    title: '학년별·학급별 학생수',
    columns: { ...SCHOOL_COLUMNS, classCount: ['특수학급 학급수', '특수학급'] },
    optionalColumns: {
      studentCount: ['특수학급 학생수'],
      totalStudentCount: ['학생수(계)'],
      excludedFlag: ['제외여부'],
    },
    keyFields: ['schoolCode'],
    requiredLevels: ['elementary', 'middle', 'high'],
    hasStatisticsYear: true,
  },
  {
    name: 'kindergartens',
    title: '유치원 일반 현황',
    columns: {
      ...POINT_COLUMNS,
      regionalOffice: ['교육청명'],
      name: ['유치원명'],
      ownership: ['설립유형'],
      address: ['주소'],
      phone: ['전화번호'],
      fax: ['팩스번호'],
      homepage: ['홈페이지'],
      classCount: ['특수학급수'],
      studentCount: ['특수원아수'],
    },
    keyFields: ['name', 'address'],
    hasStatisticsYear: true,
  },
  {
    name: 'locations',
    title: '전국초중등학교위치표준데이터',
    columns: {
      ...POINT_COLUMNS,
      locationId: ['학교ID'],
      name: ['학교명'],
      address: ['소재지도로명주소'],
    },
    keyFields: ['locationId'],
  },
  {
    name: 'disabilityAreas',
    title: '특수학교현황',
    columns: { regionName: ['시도'], name: ['기관명', '학교명'], disabilityAreas: ['장애영역'] },
    optionalColumns: { address: ['주소'] },
    keyFields: ['regionName', 'name', 'disabilityAreas'],
    hasStatisticsYear: true,
  },
  {
    name: 'centers',
    title: '특수교육지원센터현황',
    columns: {
      regionName: ['시도'],
      office: ['교육청'],
      name: ['센터명'],
      address: ['기관주소'],
      phone: ['전화번호'],
      homepage: ['누리집주소'],
    },
    optionalColumns: { ...POINT_COLUMNS, fax: ['팩스번호'] },
    keyFields: ['name', 'address'],
  },
];
