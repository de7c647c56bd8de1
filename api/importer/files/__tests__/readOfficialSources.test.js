import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import omit from 'lodash/omit.js';

import { buildCenterRow, buildClassCountRow, buildSchoolRow } from '../../test/rowBuilders.js';
import { buildFixture, FILE_NAMES, formatCsv } from '../../test/sourceFixture.js';

describe('source errors', () => {
  const centerHeaderLine = Object.keys(buildCenterRow()).join();

  for (const [description, files, message] of [
    ['an unrecognised file', { 'menu.csv': '학교명,식단\n가온,비빔밥' }, /^Unrecognised file menu/],
    ['an empty file', { 'empty.csv': '' }, /^Unrecognised file empty\.csv/],
    ['a header without rows', { 'new.csv': centerHeaderLine }, /^No usable row in new\.csv/],
    ['an unclosed quote', { 'new.csv': `${centerHeaderLine}\n"서울` }, /new\.csv: Quote.* line 2/],
    ['truncated JSON', { 'new.json': '{"header": ["학교명"' }, /^Cannot read new\.json: /],
    ['JSON of another shape', { 'new.json': '[]' }, /new\.json: expected JSON of the form/],
    ['a corrupt workbook', { 'new.xlsx': '<html></html>' }, /^Cannot read new\.xlsx: /],
    [
      'a file over 50 MB',
      { 'huge.csv': Buffer.alloc(50 * 1024 * 1024 + 1) },
      /huge\.csv: .* limit of 50 MB/,
    ],
    [
      'a missing column',
      { 'new.csv': formatCsv([omit(buildSchoolRow(), '폐교여부')]) },
      'Missing column in new.csv (학교기본정보): 폐교여부.',
    ],
    ['a missing source', { [FILE_NAMES.centers]: null }, 'Missing source: 특수교육지원센터현황.'],
    [
      'a missing school level',
      { [FILE_NAMES.classCounts]: formatCsv([buildClassCountRow()]) },
      'Missing source: 학년별·학급별 학생수 for middle, high schools.',
    ],
    [
      'two releases of one source',
      { 'classes_2025.csv': formatCsv([buildClassCountRow({ '정보공시 학교코드': 'S902' })]) },
      /^Two releases of 학년별·학급별 학생수: classes_2022\.csv and classes_2025\.csv/,
    ],
  ]) {
    it(`names the cause for ${description}`, async () => {
      await assert.rejects(buildFixture({ files }), { name: 'OperatorError', message });
    });
  }

  it("ignores the operating system's and Excel's own files", async () => {
    const files = {
      '.DS_Store': 'x',
      'Thumbs.db': 'x',
      '~$centers.xlsx': 'x',
      'Icon\r': '',
      'centers.csv:Zone.Identifier': 'x',
    };

    const { problems } = await buildFixture({ files });

    assert.deepEqual(problems, []);
  });
});
