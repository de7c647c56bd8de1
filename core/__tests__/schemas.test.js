import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  datasetSchema,
  institutionSchema,
  noticeFeedSchema,
  searchResponseSchema,
} from '../index.js';
import { buildCenter, buildClass, buildInstitution, buildNotice } from '../test/builders.js';

function listInvalidPaths(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('institutionSchema', () => {
  const { district, ...minimalRecord } = buildInstitution();

  for (const [description, record] of [
    ['a record without optional fields', minimalRecord],
    ['null coordinates', buildInstitution({ lat: null, lon: null })],
    ['null contacts', buildInstitution({ homepage: null, phone: null, fax: null })],
    ['an unknown category', buildClass({ category: '각종학교' })],
    ['class statistics', buildClass({ specialClassCount: 2, statisticsYear: 2025 })],
    ['served districts', buildCenter({ servedDistricts: ['마포구'] })],
  ]) {
    it(`accepts ${description}`, () => {
      assert.deepEqual(institutionSchema.parse(record), record);
    });
  }

  it('drops unknown fields', () => {
    assert.deepEqual(
      institutionSchema.parse(buildInstitution({ motto: '성실' })),
      buildInstitution(),
    );
  });

  it('defaults disabilityAreas to an empty array', () => {
    const { disabilityAreas, ...record } = buildCenter();

    assert.deepEqual(institutionSchema.parse(record).disabilityAreas, []);
  });

  for (const [overrides, expectedPath] of [
    [{ id: '' }, 'id'],
    [{ kind: 'academy' }, 'kind'],
    [{ disabilityAreas: ['청각'] }, 'disabilityAreas.0'],
    [{ region: '42' }, 'region'],
    [{ lat: 126.98 }, 'lat'],
    [{ phone: '' }, 'phone'],
    [{ updatedAt: '2026-05-01' }, 'updatedAt'],
    [{ specialClassCount: -1 }, 'specialClassCount'],
  ]) {
    it(`rejects ${JSON.stringify(overrides)}`, () => {
      const record = buildInstitution(overrides);

      assert.deepEqual(listInvalidPaths(institutionSchema, record), [expectedPath]);
    });
  }
});

describe('datasetSchema', () => {
  it('rejects a dataset without institutions', () => {
    const dataset = { version: '2026-05-01', institutions: [] };

    assert.deepEqual(listInvalidPaths(datasetSchema, dataset), ['institutions']);
  });

  it('rejects a dataset without a version', () => {
    const dataset = { institutions: [buildInstitution()] };

    assert.deepEqual(listInvalidPaths(datasetSchema, dataset), ['version']);
  });
});

describe('searchResponseSchema', () => {
  it('accepts a response without matches', () => {
    const response = { version: '2026-05-01', totalCount: 0, institutions: [] };

    assert.deepEqual(searchResponseSchema.parse(response), response);
  });
});

describe('noticeFeedSchema', () => {
  const buildFeed = (notice) => ({ notices: [notice], retractedIds: ['n-0'], nextCursor: 'c-1' });

  it('accepts notices and retractions', () => {
    const feed = buildFeed(buildNotice());

    assert.deepEqual(noticeFeedSchema.parse(feed), feed);
  });

  for (const [field, value] of [
    ['source', 'school'],
    ['region', '99'],
    ['sentAt', 'yesterday'],
  ]) {
    it(`rejects a notice whose ${field} is "${value}"`, () => {
      const feed = buildFeed(buildNotice({ [field]: value }));

      assert.deepEqual(listInvalidPaths(noticeFeedSchema, feed), [`notices.0.${field}`]);
    });
  }
});
