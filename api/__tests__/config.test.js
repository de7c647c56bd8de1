import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readServerConfig } from '../config.js';

const DATABASE_URL = 'postgres://localhost/baeumgil';

test('uses defaults for unset and empty variables', () => {
  assert.deepEqual(readServerConfig({ DATABASE_URL, PORT: '' }), {
    databaseUrl: 'postgres://localhost/baeumgil',
    port: 4000,
    rateLimitPerMinute: 6000,
    trustProxy: ['loopback'],
    logLevel: 'info',
  });
});

for (const [TRUST_PROXY, expected] of [
  ['2', 2],
  ['10.0.0.0/8, loopback', ['10.0.0.0/8', 'loopback']],
]) {
  test(`reads TRUST_PROXY=${TRUST_PROXY}`, () => {
    assert.deepEqual(readServerConfig({ DATABASE_URL, TRUST_PROXY }).trustProxy, expected);
  });
}

for (const [name, value] of [
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/baeumgil'],
  ['PORT', '65536'],
  ['PORT', '80x'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`rejects ${name}=${value} and names the variable`, () => {
    assert.throws(() => readServerConfig({ DATABASE_URL, [name]: value }), {
      name: 'OperatorError',
      message: new RegExp(`^${name} (must|is not set)`),
    });
  });
}
