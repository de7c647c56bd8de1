import { randomUUID } from 'node:crypto';

import { getNoticeTopic, getRegion, REGIONS } from '@baeumgil/core';

import { listCenters } from '../datasets/listCenters.js';
import { OperatorError } from '../OperatorError.js';
import { withWriteTransaction } from '../repositories/database.js';
import { findNoticesByText, insertPublication } from '../repositories/noticeRepository.js';
import { normalizeNoticeText } from './normalizeNoticeText.js';

/** An identical notice within a day is taken for a command that was run twice. */
const DUPLICATE_PERIOD_MS = 24 * 60 * 60 * 1000;

function resolveRegionTarget(regionCode) {
  if (!getRegion(regionCode)) {
    const validCodes = REGIONS.map(({ code, shortName }) => `${code} ${shortName}`).join(', ');
    throw new OperatorError(`Unknown region code "${regionCode}". Valid codes: ${validCodes}.`);
  }
  return { source: 'region', region: regionCode, centerId: null };
}

async function requireCenter(pool, centerId) {
  const center = (await listCenters(pool)).find(({ id }) => id === centerId);
  if (!center) {
    throw new OperatorError(`No published center has id "${centerId}". See "center list".`);
  }
  return center;
}

async function assertNoDuplicate(client, { targets, text, now }) {
  const topics = targets.map(getNoticeTopic);
  const since = new Date(now.getTime() - DUPLICATE_PERIOD_MS);
  const recentNotices = await findNoticesByText(client, { ...text, since });
  const duplicate = recentNotices.find((notice) => topics.includes(getNoticeTopic(notice)));
  if (duplicate) {
    throw new OperatorError(
      `An identical notice (${duplicate.id}) was sent to ${getNoticeTopic(duplicate)} ` +
        'in the last 24 hours. Change the text or retract that notice first.',
    );
  }
}

/**
 * Publishes `draft`, which is `{title, body}` with either `centerId` or `regionCodes`, as one
 * notice per target. Returns `{publicationId, notices, center}` or throws an OperatorError.
 */
export async function publishNotice(pool, draft, { isDryRun = false, now = new Date() } = {}) {
  const text = normalizeNoticeText(draft);
  const center = draft.regionCodes ? undefined : await requireCenter(pool, draft.centerId);
  const targets = center
    ? [{ source: 'center', region: center.region, centerId: center.id }]
    : draft.regionCodes.map(resolveRegionTarget);
  const sentAt = now.toISOString();
  const notices = targets.map((target) => ({ id: randomUUID(), ...target, ...text, sentAt }));
  const publicationId = notices.length === 1 ? notices[0].id : randomUUID();

  await withWriteTransaction(pool, async (client) => {
    await assertNoDuplicate(client, { targets, text, now });
    if (!isDryRun) await insertPublication(client, { publicationId, notices });
  });
  return { publicationId, notices, center };
}
