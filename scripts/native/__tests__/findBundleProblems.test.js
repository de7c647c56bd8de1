import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findBundleProblems } from '../findBundleProblems.js';

function buildBundle({ byteCount = 1000, extraSources = [] }) {
  return { byteCount, sources: ['/mobile/index.js', ...extraSources] };
}

for (const source of ['/dev/fakePush.js', '/core/test/builders.js', '/mobile/app/__tests__/a.js']) {
  test(`rejects a bundle that contains ${source}`, () => {
    const problems = findBundleProblems(buildBundle({ extraSources: [source] }));

    assert.deepEqual(problems, [`The bundle contains ${source}.`]);
  });
}

test('accepts a library directory named test', () => {
  const bundle = buildBundle({ extraSources: ['/node_modules/library/test/index.js'] });

  assert.deepEqual(findBundleProblems(bundle), []);
});

test('accepts a bundle of exactly 5 MB', () => {
  assert.deepEqual(findBundleProblems(buildBundle({ byteCount: 5_000_000 })), []);
});

test('rejects a bundle above 5 MB', () => {
  assert.deepEqual(findBundleProblems(buildBundle({ byteCount: 5_000_001 })), [
    'The bundle has 5000001 bytes; the limit is 5000000.',
  ]);
});

test('rejects a source map whose paths are not rooted at the repository', () => {
  const problems = findBundleProblems({ byteCount: 1000, sources: ['index.js', '../dev/a.js'] });

  assert.deepEqual(problems, ['The source map does not list /mobile/index.js.']);
});
