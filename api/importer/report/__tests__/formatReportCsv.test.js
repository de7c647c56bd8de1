import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parse } from 'csv-parse/sync';

import { buildCenterRow } from '../../test/rowBuilders.js';
import { buildFixture } from '../../test/sourceFixture.js';
import { formatReportCsv } from '../formatReportCsv.js';

const parseReport = (csv) => parse(csv, { bom: true, columns: true });

describe('formatReportCsv', () => {
  it('starts with a byte-order mark for Korean Excel', () => {
    assert.match(formatReportCsv([]), /^\uFEFFproblem,description,file,line,.*\r\n$/);
  });

  for (const value of ['=HYPERLINK("http://gaon.example")', '+82-2', '-6091', '@SUM(A1)']) {
    it(`neutralises the formula ${value}`, () => {
      const [row] = parseReport(formatReportCsv([{ type: 'invalid-phone', value }]));

      assert.equal(row.value, `'${value}`);
    });
  }

  it('works as corrections.csv once a row is filled in', async () => {
    const centers = [buildCenterRow()];
    const { problems } = await buildFixture({ centers });
    const corrections = parseReport(formatReportCsv(problems)).map((row) =>
      row.problem === 'missing-coordinates' ? { ...row, lat: '37.59', lon: '126.99' } : row,
    );

    const { findByName } = await buildFixture({ centers, corrections });

    assert.equal(findByName('나래지원센터').lat, 37.59);
  });
});
