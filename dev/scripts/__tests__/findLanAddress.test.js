import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findLanAddress } from '../findLanAddress.js';

const buildAddress = (address, overrides) => ({ address, family: 'IPv4', ...overrides });
const LOOPBACK_ADDRESSES = [buildAddress('127.0.0.1', { internal: true })];

test('skips loopback, virtual interfaces and IPv6 addresses', () => {
  const address = findLanAddress({
    lo: LOOPBACK_ADDRESSES,
    docker0: [buildAddress('172.17.0.1')],
    wlan0: [buildAddress('fe80::1', { family: 'IPv6' }), buildAddress('192.168.0.12')],
  });

  assert.equal(address, '192.168.0.12');
});

test('returns the loopback address without a network', () => {
  assert.equal(findLanAddress({ lo: LOOPBACK_ADDRESSES }), '127.0.0.1');
});
