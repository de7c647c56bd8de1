/**
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildInstitution, buildNotice } from '@baeumgil/core/test';
import { ZodError } from 'zod';

import { deferNextCall } from '../../test/deferNextCall.js';
import { createApiClient } from '../createApiClient.js';

const DATASET = { version: '2026-05-01', institutions: [buildInstitution()] };
const DATASET_TEXT = JSON.stringify(DATASET);
const SEARCH_RESPONSE = { ...DATASET, totalCount: 1 };
const NOTICE_FEED = { notices: [buildNotice()], retractedIds: [], nextCursor: 'cursor-2' };
const ABORT_ERROR = { code: 'ERR_CANCELED' };

let server;
let apiClient;

/** Calls a client method, and resolves once the server has received its request. */
async function startRequest(methodName, parameters) {
  const pendingResult = apiClient[methodName](parameters);
  const [request, response] = await once(server, 'request');
  return { pendingResult, request, response };
}

/** Sends `chunk`, and resolves to the progress that the client reports for it. */
async function sendChunk(response, chunk, onProgress) {
  const progressCall = deferNextCall(onProgress);
  response.write(chunk);
  const [progress] = await progressCall.whenCalled;
  return progress;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  apiClient = createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  jest.useRealTimers();
});

describe.each([
  ['getDatasetVersion', undefined, { version: '2026-05-01' }, '2026-05-01'],
  ['downloadDataset', { onProgress: jest.fn() }, DATASET, DATASET],
  ['searchInstitutions', { kind: 'school', query: '한빛' }, SEARCH_RESPONSE, SEARCH_RESPONSE],
  ['getNotices', { topics: ['region:11'], cursor: null }, NOTICE_FEED, NOTICE_FEED],
])('%s', (methodName, parameters, body, expectedResult) => {
  it('resolves to a response that arrives within 10 seconds', async () => {
    const { pendingResult, response } = await startRequest(methodName, parameters);

    jest.advanceTimersByTime(9_999);
    response.end(JSON.stringify(body));

    expect(await pendingResult).toEqual(expectedResult);
  });

  it('rejects after 10 seconds without a response', async () => {
    const { pendingResult } = await startRequest(methodName, parameters);

    jest.advanceTimersByTime(10_000);

    await expect(pendingResult).rejects.toMatchObject(ABORT_ERROR);
  });

  it('rejects an error status', async () => {
    const { pendingResult, response } = await startRequest(methodName, parameters);

    response.writeHead(503).end(JSON.stringify(body));

    await expect(pendingResult).rejects.toMatchObject({ status: 503 });
  });

  it('rejects an HTML page with status 200', async () => {
    const { pendingResult, response } = await startRequest(methodName, parameters);

    response.end('<html><body>Wi-Fi login</body></html>');

    await expect(pendingResult).rejects.toBeInstanceOf(ZodError);
  });
});

it.each([
  ['getDatasetVersion', '/data/version', undefined],
  ['downloadDataset', '/data/institutions.json', { onProgress: jest.fn() }],
  [
    'searchInstitutions',
    '/search?kind=school&q=a%26types%3Db%2B%23&limit=200',
    { kind: 'school', query: 'a&types=b+#', disabilityTypes: ['hearing'] },
  ],
  ['getNotices', '/notices?topics=region:11', { topics: ['region:11'], cursor: null }],
  [
    'getNotices',
    '/notices?topics=region:11,center:e-1&cursor=cursor-1&timeoutSeconds=25',
    { topics: ['region:11', 'center:e-1'], cursor: 'cursor-1', timeoutSeconds: 25 },
  ],
])('%s requests %s', async (methodName, expectedUrl, parameters) => {
  const { pendingResult, request, response } = await startRequest(methodName, parameters);

  response.end();
  await Promise.allSettled([pendingResult]);

  expect(request.url).toBe(expectedUrl);
});

describe('dataset download', () => {
  const onProgress = jest.fn();
  const startDownload = () => startRequest('downloadDataset', { onProgress });

  it.each([
    ['an empty body', ''],
    ['truncated JSON', DATASET_TEXT.slice(0, -10)],
    ['an empty institution list', '{"version":"2026-05-01","institutions":[]}'],
    ['an invalid record', '{"version":"2026-05-01","institutions":[{"id":"s-1"}]}'],
  ])('rejects %s as invalid', async (_description, text) => {
    const { pendingResult, response } = await startDownload();

    response.end(text);

    await expect(pendingResult).rejects.toBeInstanceOf(ZodError);
  });

  it('rejects when the connection closes in the body', async () => {
    const { pendingResult, response } = await startDownload();
    await sendChunk(response, '{"version"', onProgress);

    response.destroy();

    await expect(pendingResult).rejects.toMatchObject({ isAxiosError: true });
  });

  it('continues beyond 10 seconds while chunks arrive', async () => {
    const { pendingResult, response } = await startDownload();

    jest.advanceTimersByTime(9_000);
    await sendChunk(response, DATASET_TEXT.slice(0, 10), onProgress);
    jest.advanceTimersByTime(9_000);
    response.end(DATASET_TEXT.slice(10));

    expect(await pendingResult).toEqual(DATASET);
  });

  it('rejects 10 seconds after the last chunk', async () => {
    const { pendingResult, response } = await startDownload();
    await sendChunk(response, '{"version"', onProgress);

    jest.advanceTimersByTime(10_000);

    await expect(pendingResult).rejects.toMatchObject(ABORT_ERROR);
  });

  it.each([
    [{ 'Content-Length': 40 }, 0.25],
    [{}, null],
  ])('with headers %j reports progress %p for 10 bytes', async (headers, expectedProgress) => {
    const { pendingResult, response } = await startDownload();

    const progress = await sendChunk(response.writeHead(200, headers), '0123456789', onProgress);
    response.destroy();
    await Promise.allSettled([pendingResult]);

    expect(progress).toBe(expectedProgress);
  });
});

describe('long poll', () => {
  const parameters = { topics: ['region:11'], cursor: 'cursor-1', timeoutSeconds: 25 };

  it('resolves to a response within timeoutSeconds plus 10 seconds', async () => {
    const { pendingResult, response } = await startRequest('getNotices', parameters);

    jest.advanceTimersByTime(34_999);
    response.end(JSON.stringify(NOTICE_FEED));

    expect(await pendingResult).toEqual(NOTICE_FEED);
  });

  it('rejects after timeoutSeconds plus 10 seconds', async () => {
    const { pendingResult } = await startRequest('getNotices', parameters);

    jest.advanceTimersByTime(35_000);

    await expect(pendingResult).rejects.toMatchObject(ABORT_ERROR);
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const { signal } = controller;
    const { pendingResult } = await startRequest('getNotices', { ...parameters, signal });

    controller.abort();

    await expect(pendingResult).rejects.toMatchObject(ABORT_ERROR);
  });

  it('rejects when the signal is already aborted', async () => {
    const pendingResult = apiClient.getNotices({ ...parameters, signal: AbortSignal.abort() });

    await expect(pendingResult).rejects.toMatchObject(ABORT_ERROR);
  });
});
