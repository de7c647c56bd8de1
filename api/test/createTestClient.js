import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { MAX_POLL_TIMEOUT_SECONDS } from '@baeumgil/core';
import supertest from 'supertest';

import { waitForResult } from './waitForResult.js';

const DEFAULT_TOPICS = 'region:11';

/** An HTTP client for the server on `port`. Feed requests default to the topic of Seoul. */
export function createTestClient(port) {
  const baseUrl = `http://127.0.0.1:${port}`;
  const request = supertest(baseUrl);

  return {
    get: request.get,
    post: request.post,

    async readFeed(parameters) {
      const query = { topics: DEFAULT_TOPICS, ...parameters };
      return (await request.get('/notices').query(query).expect(200)).body;
    },

    /** Resolves, once the server holds the long poll, with `{reply}`: a promise of its body. */
    async startLongPoll(parameters) {
      const query = new URLSearchParams({
        topics: DEFAULT_TOPICS,
        timeoutSeconds: MAX_POLL_TIMEOUT_SECONDS,
        ...parameters,
      });
      const pollRequest = http.get(`${baseUrl}/notices?${query}`);
      const reply = once(pollRequest, 'response').then(([response]) => readJson(response));
      await once(pollRequest, 'finish');
      // A feed request that was sent later cannot be answered before the poll is registered.
      await request.get('/notices').query({ topics: DEFAULT_TOPICS });
      return { reply };
    },

    waitForResponse: (path, isExpected) => waitForResult(() => request.get(path), isExpected),
  };
}
