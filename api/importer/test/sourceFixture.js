import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { buildDataset } from '../buildDataset.js';
import {
  buildCenterRow,
  buildClassCountRow,
  buildDisabilityAreaRow,
  buildKindergartenRow,
  buildLocationRow,
  buildSchoolRow,
} from './rowBuilders.js';

export const FILE_NAMES = {
  schools: 'schools_2026.csv',
  classCounts: 'classes_2022.csv',
  kindergartens: 'kindergartens_2025.csv',
  locations: 'locations.csv',
  disabilityAreas: 'special_schools_20200401.csv',
  centers: 'centers.csv',
};

/** The fewest rows that make every source complete. They are in 울릉군 and cause no problem. */
function createBaseRows() {
  const address = '경상북도 울릉군 바탕길 1';
  const office = '경상북도울릉교육지원청';
  const point = { 위도: '37.48', 경도: '130.9' };
  const schoolIdentities = ['02', '03', '04', '05'].map((levelCode) => ({
    '정보공시 학교코드': `S9${levelCode}`,
    학교명: `바탕${levelCode}학교`,
    학교급코드: levelCode,
  }));
  return {
    schools: schoolIdentities.map((identity) =>
      buildSchoolRow({ ...identity, ...point, 교육지원청: office, '학교도로명 주소': address }),
    ),
    classCounts: schoolIdentities.map(buildClassCountRow),
    kindergartens: [buildKindergartenRow({ ...point, 유치원명: '바탕유치원', 주소: address })],
    locations: [
      buildLocationRow({ ...point, 학교ID: 'B9', 학교명: '바탕02학교', 소재지도로명주소: address }),
    ],
    disabilityAreas: [
      buildDisabilityAreaRow({ 시도: '경북', 기관명: '바탕05학교', 주소: address }),
    ],
    centers: [buildCenterRow({ 교육청: office, 센터명: '바탕지원센터', 기관주소: address })],
  };
}

/** Formats row objects as CSV whose header is the union of their keys. */
export function formatCsv(rows, options = {}) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return stringify(rows, { header: true, columns, ...options });
}

/**
 * Writes a complete set of source files. Each key of `fixture` that names a source adds rows to it;
 * `corrections` are the rows of corrections.csv; `files` adds, replaces or (null) omits whole files.
 */
export async function writeSourceFiles(directory, { corrections, files, ...rowsBySource } = {}) {
  const contentsByFileName = { 'corrections.csv': corrections ? formatCsv(corrections) : null };
  for (const [source, baseRows] of Object.entries(createBaseRows())) {
    const rows = [...(rowsBySource[source] ?? []), ...baseRows];
    contentsByFileName[FILE_NAMES[source]] = formatCsv(rows);
  }
  for (const [fileName, content] of Object.entries({ ...contentsByFileName, ...files })) {
    if (content !== null) await writeFile(path.join(directory, fileName), content);
  }
}

export function createTemporaryDirectory() {
  return mkdtemp(path.join(tmpdir(), 'baeumgil-importer-'));
}

/** Builds the files of `fixture` (see `writeSourceFiles`) and adds look-up helpers to the result. */
export async function buildFixture(fixture) {
  const directory = await createTemporaryDirectory();
  try {
    await writeSourceFiles(directory, fixture);
    const { institutions, problems } = await buildDataset(directory);
    return {
      institutions,
      problems,
      problemTypes: problems.map((problem) => problem.type),
      findByName: (name) => institutions.find((institution) => institution.name === name),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
