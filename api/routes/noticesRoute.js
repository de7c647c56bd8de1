import { MAX_POLL_TIMEOUT_SECONDS, REGION_CODES } from '@baeumgil/core';
import { z } from 'zod';

import { createIntegerSchema } from '../createIntegerSchema.js';
import { institutionIdSchema } from '../datasets/validateInstitutions.js';
import { throwDatabaseUnavailable } from './errors.js';
import { commaSeparatedListSchema, parseQueryParameters } from './queryParameters.js';

/** Above the roughly 200 centers plus 17 regions, and within Node's 16 KB header limit. */
const MAX_TOPIC_COUNT = 300;

/** A cursor is a UUID; anything much longer is malformed rather than unknown. */
const MAX_CURSOR_LENGTH = 100;

const topicSchema = z.union(
  [
    z.templateLiteral(['region:', z.enum(REGION_CODES)]),
    z.templateLiteral(['center:', institutionIdSchema]),
  ],
  'must list only region:<code> and center:<id>',
);

const noticeParametersSchema = z.object({
  topics: commaSeparatedListSchema
    .pipe(z.array(topicSchema).max(MAX_TOPIC_COUNT, `must list at most ${MAX_TOPIC_COUNT} topics`))
    .transform((topics) => new Set(topics)),
  cursor: z
    .string()
    .max(MAX_CURSOR_LENGTH, `must have at most ${MAX_CURSOR_LENGTH} characters`)
    .optional(),
  timeoutSeconds: createIntegerSchema(0, MAX_POLL_TIMEOUT_SECONDS).default(0),
});

/** Polls that one change answers alike share a page object, which is serialized once. */
const bodiesByPage = new WeakMap();

function serializePage(page) {
  if (!bodiesByPage.has(page)) bodiesByPage.set(page, Buffer.from(JSON.stringify(page)));
  return bodiesByPage.get(page);
}

export function createNoticesHandler(noticeFeed) {
  return async (request, response) => {
    const parameters = parseQueryParameters(request, noticeParametersSchema);
    await noticeFeed.prepareForPoll(parameters).catch(throwDatabaseUnavailable);
    response.type('json');
    const cancelPoll = noticeFeed.startPoll(parameters, (page) =>
      response.end(serializePage(page)),
    );
    response.on('close', cancelPoll);
  };
}
