import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import iconv from 'iconv-lite';
import mapKeys from 'lodash/mapKeys.js';
import writeExcelFile from 'write-excel-file/node';

import { buildKindergartenRow, buildSpecialSchoolRow } from '../../test/rowBuilders.js';
import { buildFixture, FILE_NAMES, formatCsv } from '../../test/sourceFixture.js';

describe('file formats', () => {
  // 똠 exists in CP949 but not in EUC-KR.
  const row = buildSpecialSchoolRow({ 학교명: '똠방학교' });
  const csv = formatCsv([row]);
  const headers = Object.keys(row);
  const typedCells = Object.values({ ...row, 학교급코드: 5, 위도: 37.57, 경도: 126.98 });
  const formatWithHeaders = (mapHeader) =>
    formatCsv([mapKeys(row, (_value, header) => mapHeader(header))]);

  async function assertSameAsPlainCsv(fileName, content) {
    const expected = await buildFixture({ schools: [row] });
    const actual = await buildFixture({ files: { [fileName]: content } });
    assert.deepEqual(actual.institutions, expected.institutions);
    assert.deepEqual(actual.problemTypes, expected.problemTypes);
  }

  for (const [description, content] of [
    ['a byte-order mark', `\uFEFF${csv}`],
    ['CP949', iconv.encode(csv, 'cp949')],
    ['UTF-16', iconv.encode(csv, 'utf16')],
    ['decomposed Hangul', csv.normalize('NFD')],
    ['CRLF line ends', csv.replaceAll('\n', '\r\n')],
    ['title rows', `학교기본정보\n기준일: 2026. 4. 1., 학교알리미\n\n${csv}`],
    ['blank rows', csv.replaceAll('\n', '\n\n,,,\n')],
    ['tabs', formatCsv([row], { delimiter: '\t' })],
    ['semicolons', formatCsv([row], { delimiter: ';' })],
    ['vertical bars', formatCsv([row], { delimiter: '|' })],
    ['a delimiter after each row', csv.replace(/\n$/, ',\n')],
    ['reordered columns', formatCsv([row], { columns: headers.toReversed() })],
    ['an extra column', formatCsv([{ 연번: '1', ...row }])],
    ['headers without spaces', formatWithHeaders((header) => header.replace(' ', ''))],
    ['padded headers', formatWithHeaders((header) => ` ${header}\u00A0`)],
    ['line breaks in headers', formatWithHeaders((header) => header.replace(' ', '\n'))],
  ]) {
    it(`reads CSV with ${description}`, () => assertSameAsPlainCsv('special.csv', content));
  }

  it("reads 학교알리미's JSON", () =>
    assertSameAsPlainCsv('special.json', JSON.stringify({ header: headers, body: [typedCells] })));

  it('reads xlsx with a cover sheet, a title and numeric cells', async () => {
    const wrappedHeaders = headers.map((header) => header.replace(' ', '\n'));
    const workbook = await writeExcelFile([
      { sheet: '안내', data: [['학교알리미 공개용 데이터']] },
      { sheet: '자료', data: [['학교기본정보'], wrappedHeaders, typedCells] },
    ]).toBuffer();

    await assertSameAsPlainCsv('special.xlsx', workbook);
  });
});

describe('malformed rows', () => {
  const formatLine = (overrides) => Object.values(buildKindergartenRow(overrides)).join();
  const headerLine = Object.keys(buildKindergartenRow()).join();
  const validLine = formatLine({ 유치원명: '이웃유치원' });
  const shiftedLine = formatLine({ 홈페이지: 'saessak,example' });

  function buildFromLines(lines) {
    return buildFixture({ files: { [FILE_NAMES.kindergartens]: lines.join('\r\n') } });
  }

  for (const [description, lines] of [
    ['an unquoted comma', [headerLine, validLine, shiftedLine]],
    [
      'an unquoted comma and a blank last field',
      [headerLine, validLine, formatLine({ 홈페이지: 'saessak,example', 경도: '' })],
    ],
    ['an unquoted comma, saved again by Excel', [`${headerLine},`, `${validLine},`, shiftedLine]],
    ['a missing comma', [headerLine, validLine, formatLine().replace(',1,4,', ',14,')]],
    ['an oversized value', [headerLine, validLine, formatLine({ 전화번호: '1-'.repeat(600) })]],
    ['undecodable bytes', [headerLine, validLine, formatLine({ 주소: '서울 중구 \uFFFD로 1' })]],
  ]) {
    it(`skips and reports a row with ${description}`, async () => {
      const { findByName, problems } = await buildFromLines(lines);

      const { fileName, lineNumber } = problems.find(({ type }) => type === 'malformed-row');
      assert.equal(findByName('새싹유치원'), undefined);
      assert.deepEqual([fileName, lineNumber], ['kindergartens_2025.csv', 3]);
    });
  }

  it('counts blank lines and quoted line breaks in the line number', async () => {
    const multilineRow = formatLine({ 유치원명: '"이웃\r\n유치원"' });

    const { problems } = await buildFromLines([headerLine, '', multilineRow, shiftedLine]);

    assert.equal(problems[0].lineNumber, 5);
  });

  it('does not report a personal name that has shifted into a known column', async () => {
    const line = formatLine({ 대표자명: '홍길동,이몽룡' });

    const { problems } = await buildFromLines([headerLine, validLine, line]);

    assert.doesNotMatch(JSON.stringify(problems), /홍길동|이몽룡|성춘향/);
  });
});
