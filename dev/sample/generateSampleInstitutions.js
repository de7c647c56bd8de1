import { getRegion, REGIONS, SPECIAL_SCHOOL_CATEGORY } from '@baeumgil/core';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import round from 'lodash/round.js';
import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';

import { createRandom } from './createRandom.js';
import { SAMPLE_DISTRICTS } from './sampleDistricts.js';
import {
  generateAddress,
  generateClassName,
  generateSchoolName,
  getDistrictCenterName,
} from './sampleNames.js';

const SEED = 20260301;
const UPDATED_AT = '2026-03-01T00:00:00.000Z';
const STATISTICS_YEAR = 2026;
const SCHOOL_COUNT = 200;
const KILOMETERS_PER_LATITUDE_DEGREE = 111.2;

/** Keeps a school and a center inside the default 3 km radius of each region capital. */
const CAPITAL_RADIUS_KM = 0.9;

/** 24 characters, the length of the longest real name. */
const LONGEST_NAME = '서울한울교육대학교사범대학부설푸른꿈나래초등학교';

// An entry that repeats is picked more often.
const WEIGHTED_DISABILITY_AREAS = [
  ...times(6, () => ['intellectual']),
  ['intellectual', 'physical'],
  ['intellectual', 'emotional'],
  ['hearing'],
  ['hearing', 'intellectual'],
  ['visual'],
  ['physical'],
  ['physical'],
  ['emotional'],
  ['visual', 'intellectual'],
  [],
];
const WEIGHTED_LEVELS = [
  'kindergarten',
  ...times(4, () => 'elementary'),
  'middle',
  'middle',
  'high',
];
const WEIGHTED_OWNERSHIPS = [
  'national',
  ...times(6, () => 'private'),
  ...times(23, () => 'public'),
];

const ID_PREFIX_BY_KIND = { school: 's', class: 'c', center: 'e' };

function generatePoint(random, { center, radiusKm }) {
  // The square root distributes points uniformly over the area of the circle.
  const degrees = (radiusKm * Math.sqrt(random.pickFraction())) / KILOMETERS_PER_LATITUDE_DEGREE;
  const bearing = 2 * Math.PI * random.pickFraction();
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    lat: round(center.lat + degrees * Math.cos(bearing), 5),
    lon: round(center.lon + (degrees * Math.sin(bearing)) / longitudeScale, 5),
  };
}

/** No Korean exchange starts with 0, so the number cannot connect. */
function generatePhoneNumber(random, district) {
  return `${getRegion(district.region).areaCode}-000-${random.pickInteger(1000, 9999)}`;
}

function generateCommonFields(random, district) {
  return {
    disabilityAreas: [],
    address: generateAddress(random, district),
    region: district.region,
    district: district.name,
    ...generatePoint(random, district),
    homepage:
      random.pickInteger(1, 10) === 1
        ? null
        : `https://edu${random.pickInteger(100, 99999)}.example`,
    phone: random.pickInteger(1, 50) === 1 ? null : generatePhoneNumber(random, district),
    fax: random.pickInteger(1, 6) === 1 ? null : generatePhoneNumber(random, district),
    updatedAt: UPDATED_AT,
  };
}

/** Returns the first district of `region`, narrowed to the surroundings of the region capital. */
function getCapitalDistrict(region) {
  const district = SAMPLE_DISTRICTS.find((candidate) => candidate.region === region.code);
  return { ...district, center: region.capital, radiusKm: CAPITAL_RADIUS_KM };
}

function generateSchools(random) {
  const urbanDistricts = SAMPLE_DISTRICTS.filter(({ name }) => !name.endsWith('군'));
  const districts = [
    ...REGIONS.map(getCapitalDistrict),
    ...times(SCHOOL_COUNT - REGIONS.length, () => random.pickElement(urbanDistricts)),
  ];
  return districts.map((district) => ({
    ...generateCommonFields(random, district),
    kind: 'school',
    name: generateSchoolName(random, district),
    category: SPECIAL_SCHOOL_CATEGORY,
    disabilityAreas: random.pickElement(WEIGHTED_DISABILITY_AREAS),
    ownership: random.pickElement(WEIGHTED_OWNERSHIPS),
    statisticsYear: STATISTICS_YEAR,
  }));
}

function generateClass(random, district) {
  const level = random.pickElement(WEIGHTED_LEVELS);
  const specialClassCount = random.pickInteger(1, 3);
  return {
    ...generateCommonFields(random, district),
    kind: 'class',
    name: generateClassName(random, district, level),
    category: level,
    ownership: random.pickElement(WEIGHTED_OWNERSHIPS),
    specialClassCount,
    specialClassStudentCount: random.pickInteger(specialClassCount * 2, specialClassCount * 7),
    statisticsYear: STATISTICS_YEAR,
  };
}

/** Each district has one kindergarten on the site of an elementary school, as 병설유치원 are. */
function generateClasses(random, district) {
  const classes = times(district.classCount - 1, () => generateClass(random, district));
  const hostSchool = classes.find(({ category }) => category === 'elementary');
  const kindergarten = {
    ...hostSchool,
    name: `${hostSchool.name}병설유치원`,
    category: 'kindergarten',
    phone: generatePhoneNumber(random, district),
  };
  return [...classes, kindergarten];
}

/** A region has a provincial center and one center per 시, 군 or pair of 구. */
function generateCenters(random, region) {
  const districts = SAMPLE_DISTRICTS.filter((district) => district.region === region.code);
  const [boroughs, otherDistricts] = partition(districts, ({ name }) => name.endsWith('구'));
  const districtCenters = [...chunk(boroughs, 2), ...chunk(otherDistricts, 1)].map((served) => ({
    ...generateCommonFields(random, served[0]),
    kind: 'center',
    name: getDistrictCenterName(served[0]),
    category: 'district',
    servedDistricts: served.map(({ name }) => name),
  }));
  const provincialCenter = {
    ...generateCommonFields(random, getCapitalDistrict(region)),
    kind: 'center',
    name: `${region.name}특수교육지원센터`,
    category: 'provincial',
  };
  return [provincialCenter, ...districtCenters];
}

function removeEveryNthPoint(institutions, interval) {
  return institutions.map((institution, index) =>
    (index + 1) % interval === 0 ? { ...institution, lat: null, lon: null } : institution,
  );
}

/** Returns the same fictional institutions on every call: national scale, sorted by name. */
export function generateSampleInstitutions() {
  const random = createRandom(SEED);
  const schools = generateSchools(random);
  const classes = SAMPLE_DISTRICTS.flatMap((district) => generateClasses(random, district));
  const centers = REGIONS.flatMap((region) => generateCenters(random, region));
  const institutions = [
    ...removeEveryNthPoint(schools, 90),
    ...removeEveryNthPoint(classes, 400),
    ...removeEveryNthPoint(centers, 60),
    { ...generateClass(random, SAMPLE_DISTRICTS[0]), name: LONGEST_NAME, category: 'elementary' },
  ];

  const collator = new Intl.Collator('ko');
  return uniqBy(institutions, ({ region, district, name }) => `${region} ${district} ${name}`)
    .map((institution, index) => ({
      id: `${ID_PREFIX_BY_KIND[institution.kind]}-sample${index + 1}`,
      ...institution,
    }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
