import { buildClass } from '@baeumgil/core/test';
import { generateSampleInstitutions } from '@baeumgil/dev/sample/generateSampleInstitutions.js';

export const SEOUL_POSITION = { latitude: 37.5665, longitude: 126.978 };
export const RURAL_POSITION = { latitude: 37.72, longitude: 127.89 };

export const SCHOOL_NAME = '종로한결학교';
export const CENTER_NAME = '종로특수교육지원센터';
export const LONG_CLASS_NAME = '서울한울교육대학교사범대학부설푸른꿈나래초등학교';

/** Two classes at `SEOUL_POSITION`, so that a tap on Nearby's center opens the chooser. */
export const SHARED_POINT_CLASSES = [
  { id: 'c-shared1', name: '새솔마루초등학교' },
  { id: 'c-shared2', name: '새솔마루초등학교병설유치원', category: 'kindergarten' },
].map((fields) =>
  buildClass({
    lat: SEOUL_POSITION.latitude,
    lon: SEOUL_POSITION.longitude,
    ownership: 'public',
    specialClassCount: 2,
    statisticsYear: 2025,
    ...fields,
  }),
);

export const INCOMPLETE_CLASS = buildClass({
  id: 'c-incomplete',
  name: '빈터골초등학교',
  lat: null,
  lon: null,
  phone: null,
  fax: null,
  homepage: null,
});

export const INSTITUTIONS = [
  ...generateSampleInstitutions(),
  ...SHARED_POINT_CLASSES,
  INCOMPLETE_CLASS,
];

export function findInstitution(name) {
  return INSTITUTIONS.find((institution) => institution.name === name);
}

export const FAVORITES = [
  { ...findInstitution(SCHOOL_NAME), note: '1월 14일 방문 상담. 통학버스 노선 물어보기' },
  findInstitution('서대문소담학교'),
  findInstitution(LONG_CLASS_NAME),
  { id: 'c-removed', kind: 'class', name: '가온초등학교' },
  findInstitution(CENTER_NAME),
].map(({ id, kind, name, note }, index) => ({
  institutionId: id,
  kind,
  name,
  note,
  addedAt: new Date(Date.UTC(2026, 11, 31 - index)).toISOString(),
}));
