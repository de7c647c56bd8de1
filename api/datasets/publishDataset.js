import countBy from 'lodash/countBy.js';
import differenceBy from 'lodash/differenceBy.js';

import { formatKoreanDate } from '../koreanTime.js';
import { OperatorError } from '../OperatorError.js';
import { withWriteTransaction } from '../repositories/database.js';
import {
  findCurrentDataset,
  findDatasetByVersion,
  insertDataset,
  listDatasets,
  updateSourceIds,
} from '../repositories/datasetRepository.js';
import { sortInstitutions } from '../sortInstitutions.js';
import { carryOverIds } from './carryOverIds.js';
import { diffInstitutions } from './diffInstitutions.js';
import { validateInstitutions } from './validateInstitutions.js';

/** A larger loss usually means a truncated source file, and it would orphan users' favorites. */
export const MAX_REMOVAL_PERCENT = 5;

const EMPTY_DATASET = { institutions: [], unlistedInstitutions: [], sourceIds: {} };

function assertRemovalLimit(currentInstitutions, removedInstitutions) {
  const totalCounts = countBy(currentInstitutions, 'kind');
  const violations = Object.entries(countBy(removedInstitutions, 'kind'))
    .filter(([kind, removedCount]) => removedCount * 100 > totalCounts[kind] * MAX_REMOVAL_PERCENT)
    .map(([kind, removedCount]) => `${removedCount} of ${totalCounts[kind]} of kind "${kind}"`);
  if (violations.length > 0) {
    throw new OperatorError(
      `The dataset removes over ${MAX_REMOVAL_PERCENT}%: ${violations.join(', ')}. ` +
        'Check the source files, or pass --allow-removals.',
    );
  }
}

async function getNextVersion(client, now) {
  const date = formatKoreanDate(now);
  const datasets = await listDatasets(client);
  const sameDayCount = datasets.filter(({ version }) => version.startsWith(date)).length;
  return sameDayCount === 0 ? date : `${date}.${sameDayCount + 1}`;
}

/** Returns the institutions of the next version, with `updatedAt` set on those that differ. */
function applyDiff({ added, changed, unchanged }, now) {
  const updatedAt = now.toISOString();
  const updated = [...added, ...changed.map(({ next }) => next)];
  return sortInstitutions([...unchanged, ...updated.map((record) => ({ ...record, updatedAt }))]);
}

async function replaceDataset(client, current, next, options) {
  const { isDryRun, shouldAllowRemovals, onDiff, now = new Date() } = options;
  const diff = diffInstitutions(current.institutions, next.institutions);
  onDiff?.(diff);
  if (!shouldAllowRemovals) assertRemovalLimit(current.institutions, diff.removed);

  const sourceIds = { ...current.sourceIds, ...next.sourceIds };
  if (diff.added.length + diff.changed.length + diff.removed.length === 0) {
    // A new school code changes nothing that phones see, but later files are matched by it.
    if (!isDryRun) await updateSourceIds(client, current.version, sourceIds);
    return { status: 'unchanged', version: current.version };
  }

  const version = await getNextVersion(client, now);
  if (isDryRun) return { status: 'dryRun', version };
  await insertDataset(client, {
    version,
    publishedAt: now,
    restoredVersion: next.version,
    countsByKind: countBy(next.institutions, 'kind'),
    institutions: applyDiff(diff, now),
    unlistedInstitutions: [
      ...differenceBy(current.unlistedInstitutions, diff.added, 'id'),
      ...diff.removed,
    ],
    sourceIds,
  });
  return { status: 'published', version };
}

/**
 * Validates `records`, carries published ids over and stores a new version in one transaction.
 * `options` is `{isDryRun, shouldAllowRemovals, onDiff(diff), now}`. Returns `{status, version}`
 * with status 'published', 'unchanged' or 'dryRun', or throws an OperatorError.
 */
export async function publishDataset(pool, records, options = {}) {
  const institutions = validateInstitutions(records);
  return withWriteTransaction(pool, async (client) => {
    const current = (await findCurrentDataset(client)) ?? EMPTY_DATASET;
    return replaceDataset(client, current, carryOverIds(institutions, current), options);
  });
}

/** Publishes the institutions of `version` again as a new version; see `publishDataset`. */
export function rollBackDataset(pool, version, options = {}) {
  return withWriteTransaction(pool, async (client) => {
    const target = await findDatasetByVersion(client, version);
    if (!target) {
      throw new OperatorError(`No dataset has version "${version}". See "dataset list".`);
    }
    const current = await findCurrentDataset(client);
    return replaceDataset(client, current, target, { ...options, shouldAllowRemovals: true });
  });
}
