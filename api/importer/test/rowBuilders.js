// Fictional rows with the headers of the official files. By default all of them are in 종로구.

export function buildSchoolRow(overrides = {}) {
  return {
    시도교육청: '서울특별시교육청',
    교육지원청: '서울특별시중부교육지원청',
    지역: '서울특별시 종로구',
    '정보공시 학교코드': 'S1',
    학교명: '가온초등학교',
    학교급코드: '02',
    설립구분: '공립',
    주소내역: '서울특별시 종로구 배움동',
    상세주소내역: '1-1번지.',
    '학교도로명 주소': '서울특별시 종로구 배움로 12',
    '학교도로명 상세주소': '',
    위도: '37.57',
    경도: '126.98',
    전화번호: '02-555-0101',
    팩스번호: '02-555-0102',
    '홈페이지 주소': 'https://gaon.example/',
    폐교여부: 'N',
    휴교여부: 'N',
    ...overrides,
  };
}

export function buildSpecialSchoolRow(overrides = {}) {
  return buildSchoolRow({ 학교명: '한빛학교', 학교급코드: '05', ...overrides });
}

export function buildClassCountRow(overrides = {}) {
  return {
    지역: '서울특별시 종로구',
    '정보공시 학교코드': 'S1',
    학교명: '가온초등학교',
    학교급코드: '02',
    제외여부: 'N',
    '특수학급 학급수': '2',
    '특수학급 학생수': '9',
    '학생수(계)': '300',
    ...overrides,
  };
}

export function buildKindergartenRow(overrides = {}) {
  return {
    교육청명: '서울특별시교육청',
    유치원명: '새싹유치원',
    설립유형: '사립(법인)',
    대표자명: '홍길동',
    원장명: '성춘향',
    주소: '서울특별시 종로구 새싹길 3',
    전화번호: '02-555-0103',
    팩스번호: ' ',
    홈페이지: 'saessak.example',
    혼합학급수: '3',
    특수학급수: '1',
    특수원아수: '4',
    위도: '37.58',
    경도: '126.97',
    ...overrides,
  };
}

export function buildLocationRow(overrides = {}) {
  return {
    학교ID: 'B1',
    학교명: '가온초등학교',
    소재지도로명주소: '서울특별시 종로구 배움로 12',
    위도: '37.571',
    경도: '126.981',
    ...overrides,
  };
}

export function buildDisabilityAreaRow(overrides = {}) {
  return {
    시도: '서울',
    설립별: '공립',
    기관명: '한빛학교',
    장애영역: '청각장애',
    교장명: '이몽룡',
    인가년월일: '1990-01-01',
    개교년월일: '1990-03-01',
    교장실: '02-555-0111',
    행정실: '02-555-0112',
    교무실: '02-555-0113',
    팩스: '02-555-0114',
    우편번호: '03000',
    주소: '서울특별시 종로구 배움로 12',
    누리집: 'hanbit.example',
    기준일자: '2020-04-01',
    ...overrides,
  };
}

export function buildCenterRow(overrides = {}) {
  return {
    시도: '서울',
    교육청: '서울특별시중부교육지원청',
    센터명: '나래지원센터',
    우편번호: '03000',
    기관주소: '서울특별시 종로구 나래로 7',
    전화번호: '02-555-0104',
    팩스번호: '02-555-0105',
    설치된기관: '서울특별시중부교육지원청',
    누리집주소: 'narae.example/special',
    기준일자: '2026-04-01',
    ...overrides,
  };
}
