/** Bounds the bytecode that a phone downloads and loads at launch. */
const MAX_BUNDLE_BYTES = 5_000_000;

const ENTRY_SOURCE = '/mobile/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/dev\/|\/(test|__tests__)\//;

/**
 * Returns one message per problem of an exported bundle.
 * `sources` are the paths of its source map, rooted at the repository.
 */
export function findBundleProblems({ byteCount, sources }) {
  const problems = sources
    .filter((source) => !source.includes('/node_modules/'))
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The bundle contains ${source}.`);
  // With another path format the pattern above would match nothing and always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`The source map does not list ${ENTRY_SOURCE}.`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`The bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  return problems;
}
