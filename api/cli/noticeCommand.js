import { getRegion, REGION_CODES } from '@baeumgil/core';
import { Command, InvalidArgumentError, Option } from 'commander';

import { createIntegerSchema } from '../createIntegerSchema.js';
import { listCenters } from '../datasets/listCenters.js';
import { formatKoreanDateTime } from '../koreanTime.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../notices/normalizeNoticeText.js';
import { publishNotice } from '../notices/publishNotice.js';
import { retractNotice } from '../notices/retractNotice.js';
import { OperatorError } from '../OperatorError.js';
import { listPublications } from '../repositories/noticeRepository.js';
import { formatInstitution } from './formatInstitution.js';
import { readTextFile } from './readTextFile.js';
import { withOperatorDatabase } from './withOperatorDatabase.js';

/** Well above the longest body, even in decomposed Hangul at 9 bytes per character. */
const MAX_BODY_FILE_BYTE_COUNT = 100_000;

const DEFAULT_LIST_LIMIT = 50;

function readTarget({ region, allRegions, center }) {
  if (region !== undefined) return { regionCodes: [region] };
  if (allRegions) return { regionCodes: REGION_CODES };
  if (center !== undefined) return { centerId: center };
  throw new OperatorError('Pass one of --region, --all-regions or --center.');
}

async function readBody({ body, bodyFile }) {
  if (body !== undefined) return body;
  if (bodyFile !== undefined) return readTextFile(bodyFile, MAX_BODY_FILE_BYTE_COUNT);
  throw new OperatorError('Pass one of --body or --body-file.');
}

function formatTarget({ regionCodes, centerId }, center) {
  if (center) return `center ${formatInstitution(center)}`;
  if (centerId) return `center ${centerId} (no longer listed)`;
  if (regionCodes.length > 1) return `${regionCodes.length} regions`;
  return `region ${regionCodes[0]} ${getRegion(regionCodes[0]).name}`;
}

async function runPublish(flags) {
  const draft = { ...readTarget(flags), title: flags.title, body: await readBody(flags) };
  const { publicationId, notices, center } = await withOperatorDatabase((pool) =>
    publishNotice(pool, draft, { isDryRun: flags.dryRun }),
  );
  const [{ title, body }] = notices;
  console.log(`Target: ${formatTarget(draft, center)}\nTitle: ${title}\nBody:\n${body}\n`);
  if (flags.dryRun) {
    console.log('Dry run: nothing was published.');
    return;
  }
  console.log(`Published ${publicationId}`);
  if (notices.length > 1) {
    for (const { id, region } of notices) console.log(`  ${getRegion(region).shortName}: ${id}`);
  }
}

function formatStatus({ retractedCount, regionCodes }) {
  if (retractedCount === 0) return 'published';
  if (retractedCount === regionCodes.length) return 'retracted';
  return `${retractedCount} of ${regionCodes.length} retracted`;
}

function formatPublication(publication, centers) {
  const center = centers.find(({ id }) => id === publication.centerId);
  return (
    `${publication.id}  ${formatKoreanDateTime(publication.sentAt)} KST  ` +
    `${formatStatus(publication)}  ${formatTarget(publication, center)}\n  ${publication.title}`
  );
}

async function runList({ limit }) {
  const [publications, centers] = await withOperatorDatabase((pool) =>
    Promise.all([listPublications(pool, limit + 1), listCenters(pool)]),
  );
  const entries = publications.slice(0, limit).map((entry) => formatPublication(entry, centers));
  console.log(entries.join('\n') || 'No notice is published.');
  if (publications.length > limit) console.log('Older notices exist; raise --limit to list them.');
}

async function runRetract(id) {
  const { publicationId, title, retractedCount, remainingCount } = await withOperatorDatabase(
    (pool) => retractNotice(pool, id),
  );
  console.log(`Retracted ${retractedCount} notice(s): ${title}`);
  if (remainingCount > 0) {
    console.log(
      `It remains published in ${remainingCount} other region(s); ` +
        `"notice retract ${publicationId}" retracts it everywhere.`,
    );
  }
}

/** Commander keeps the last value of a repeated option, which would drop a target silently. */
function parseSingleTarget(value, previousValue) {
  if (previousValue !== undefined) throw new InvalidArgumentError('Pass one target per command.');
  return value;
}

function parseLimit(text) {
  const { data, error } = createIntegerSchema(1).safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0].message}.`);
  return data;
}

export function createNoticeCommand() {
  const command = new Command('notice').description('publish, list and retract notices');
  command
    .command('publish')
    .description('send a notice to a region, every region or the followers of a center')
    .addOption(
      new Option('--region <code>', 'region code, such as 11 for Seoul')
        .argParser(parseSingleTarget)
        .conflicts(['allRegions', 'center']),
    )
    .addOption(new Option('--all-regions', 'one notice for each region').conflicts('center'))
    .option('--center <id>', 'an id from "center list"', parseSingleTarget)
    .requiredOption('--title <text>', `at most ${MAX_TITLE_LENGTH} characters`)
    .option('--body <text>', `plain text of at most ${MAX_BODY_LENGTH} characters`)
    .addOption(new Option('--body-file <file>', 'UTF-8 file with the body').conflicts('body'))
    .option('--dry-run', 'print the resolved target and text, and publish nothing')
    .action(runPublish);
  command
    .command('list')
    .description('list publications, newest first')
    .option('--limit <count>', 'number of publications', parseLimit, DEFAULT_LIST_LIMIT)
    .action(runList);
  command
    .command('retract')
    .description('remove a notice from the feed and from phones')
    .argument('<id>', 'an id from "notice publish" or "notice list"')
    .action(runRetract);
  return command;
}
