import { z } from 'zod';

import { REGION_CODES } from './regions.js';

const noticeSchema = z.object({
  id: z.string().min(1),
  source: z.enum(['region', 'center']),
  region: z.enum(REGION_CODES).nullable(),
  centerId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  sentAt: z.iso.datetime({ offset: true }),
});

/** The body of `GET /notices`. */
export const noticeFeedSchema = z.object({
  notices: z.array(noticeSchema),
  retractedIds: z.array(z.string()),
  nextCursor: z.string(),
});

/** A page of the feed with neither notices nor retractions means that the reader has caught up. */
export function hasFeedEntries({ notices, retractedIds }) {
  return notices.length > 0 || retractedIds.length > 0;
}
