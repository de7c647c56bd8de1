import { buildInstitution } from '@baeumgil/core/test';

import { formatShortAddress } from '../institutionText.js';

test.each([
  ['서울특별시 종로구 배움로 12 (누리동)', '11', '종로구', '서울 종로구 배움로'],
  ['서울특별시 성동구 배움로38길 21', '11', '성동구', '서울 성동구 배움로38길'],
  ['강원특별자치도 홍천군 가람면 솔길 5', '51', '홍천군', '강원 홍천군 가람면'],
  ['12 Main St', '11', undefined, '12 Main St'],
])('formatShortAddress shortens "%s"', (address, region, district, expectedText) => {
  expect(formatShortAddress(buildInstitution({ address, region, district }))).toBe(expectedText);
});
