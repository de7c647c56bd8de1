/** Builds a valid special school; `overrides` replace its fields. */
export function buildInstitution(overrides = {}) {
  return {
    id: 's-0001',
    kind: 'school',
    name: '한빛학교',
    disabilityAreas: ['hearing'],
    category: 'special school',
    address: '서울특별시 종로구 배움로 12',
    region: '11',
    district: '종로구',
    lat: 37.57,
    lon: 126.98,
    homepage: 'https://hanbit.example',
    phone: '02-555-0101',
    fax: '02-555-0102',
    updatedAt: '2026-05-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildClass(overrides = {}) {
  return buildInstitution({
    id: 'c-0001',
    kind: 'class',
    name: '가온초등학교',
    disabilityAreas: [],
    category: 'elementary',
    ...overrides,
  });
}

export function buildCenter(overrides = {}) {
  return buildInstitution({
    id: 'e-0001',
    kind: 'center',
    name: '중부특수교육지원센터',
    disabilityAreas: [],
    category: 'district',
    servedDistricts: ['종로구'],
    ...overrides,
  });
}

/** Builds a regional notice as the feed delivers it, without the `read` flag. */
export function buildNotice(overrides = {}) {
  return {
    id: 'notice-1',
    source: 'region',
    region: '11',
    centerId: null,
    title: '추가 배치 신청 안내',
    body: '거주지 지원센터에 서류를 제출해 주세요.',
    sentAt: '2026-05-01T00:00:00.000Z',
    ...overrides,
  };
}
