// Writes the licenses of the font and of every package in the native bundles for the app to show.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '@baeumgil/dev/scripts/paths.js';

import { exportBundles } from './exportBundles.js';

const PACKAGE_DIRECTORY_PATTERN = /^\/(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

/** Joins hard-wrapped lines, so that each paragraph wraps to the width of the phone. */
function readParagraphs(filePath) {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

/** `text` is null for a package that ships no license file. */
function readPackageLicense(relativeDirectory) {
  const directory = path.join(MOBILE_DIRECTORY, '..', relativeDirectory);
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  return { name, license, text: fileName ? readParagraphs(path.join(directory, fileName)) : null };
}

const sources = (await exportBundles()).flatMap((bundle) => bundle.sources);
const packageDirectories = new Set(
  sources.flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN) ?? []),
);
const licenses = [
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    text: readParagraphs(path.join(MOBILE_DIRECTORY, 'assets/fonts/LICENSE.txt')),
  },
  ...[...packageDirectories].sort().map(readPackageLicense),
];
writeFileSync(
  path.join(MOBILE_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.length} licenses.`);
