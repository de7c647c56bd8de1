import partition from 'lodash/partition.js';
import { z } from 'zod';

import { OperatorError } from '../OperatorError.js';
import { withWriteTransaction } from '../repositories/database.js';
import { findPublicationNotices, insertRetractions } from '../repositories/noticeRepository.js';

const idSchema = z.guid().toLowerCase();

/**
 * Retracts the notice with id `rawId`, or every notice of the publication with that id. Returns
 * `{publicationId, title, retractedCount, remainingCount}` or throws an OperatorError.
 */
export function retractNotice(pool, rawId) {
  return withWriteTransaction(pool, async (client) => {
    const id = idSchema.safeParse(rawId).data;
    const notices = id ? await findPublicationNotices(client, id) : [];
    if (notices.length === 0) {
      throw new OperatorError(`No notice has id "${rawId}". See "notice list".`);
    }
    const [{ publicationId, title }] = notices;
    const [retractedIds, remainingIds] = partition(
      notices.filter((notice) => !notice.isRetracted).map((notice) => notice.id),
      (noticeId) => id === noticeId || id === publicationId,
    );
    if (retractedIds.length === 0) throw new OperatorError(`Notice ${id} is already retracted.`);
    await insertRetractions(client, retractedIds);
    return {
      publicationId,
      title,
      retractedCount: retractedIds.length,
      remainingCount: remainingIds.length,
    };
  });
}
