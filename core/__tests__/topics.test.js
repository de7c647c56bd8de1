import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getNoticeTopic } from '../index.js';
import { buildNotice } from '../test/builders.js';

describe('getNoticeTopic', () => {
  it('returns the region topic of a regional notice', () => {
    assert.equal(getNoticeTopic(buildNotice({ source: 'region', region: '26' })), 'region:26');
  });

  it('returns the center topic of a center notice, even if it has a region', () => {
    const notice = buildNotice({ source: 'center', region: '26', centerId: 'e-0001' });

    assert.equal(getNoticeTopic(notice), 'center:e-0001');
  });
});
