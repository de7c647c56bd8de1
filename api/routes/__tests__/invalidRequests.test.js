import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';

import { createTestContext } from '../../test/createTestContext.js';

const INVALID_REQUESTS = [
  ['/search?kind=academy', 'kind'],
  ['/search?q=a&q=b', 'q'],
  [`/search?q=${'a'.repeat(101)}`, 'q'],
  ['/search?types=hearing,unknown', 'types'],
  ['/search?limit=0', 'limit'],
  ['/search?limit=201', 'limit'],
  ['/search?limit=1.5', 'limit'],
  ['/search?offset=-1', 'offset'],
  [`/search?offset=${'9'.repeat(400)}`, 'offset'],
  ['/notices', 'topics'],
  ['/notices?topics=region:99', 'topics'],
  ['/notices?topics=center:', 'topics'],
  ['/notices?topics=center:%00', 'topics'],
  ['/notices?topics=%E0%A4%A', 'topics'],
  [`/notices?topics=${Array(301).fill('region:11')}`, 'topics'],
  [`/notices?topics=region:11&cursor=${'a'.repeat(101)}`, 'cursor'],
  ['/notices?topics=region:11&timeoutSeconds=26', 'timeoutSeconds'],
];

describe('request guards', () => {
  let context;
  let server;

  before(async () => {
    context = await createTestContext();
    server = await context.startServer();
  });
  after(() => context.dispose());

  /** Resolves with the reply once the server has closed the connection. */
  function sendRawRequest(requestText) {
    const socket = connect(server.port, '127.0.0.1');
    socket.write(requestText);
    return readText(socket);
  }

  for (const [path, parameterName] of INVALID_REQUESTS) {
    test(`${path.slice(0, 50)} gets a 400 that names ${parameterName}`, async () => {
      const { status, body } = await server.get(path);

      assert.deepEqual([status, body.error.code], [400, 'invalid_parameter']);
      assert.match(body.error.message, new RegExp(`^Parameter "${parameterName}" (must|is) `));
    });
  }

  for (const path of ['/admin', '/%E0%A4%A']) {
    test(`${path} gets a JSON 404`, async () => {
      const { status, body } = await server.get(path);

      assert.deepEqual([status, body.error.code], [404, 'not_found']);
    });
  }

  test('POST /notices gets a 404', async () => {
    await server.post('/notices').expect(404);
  });

  test('an oversized URL gets a 431', async () => {
    await server.get(`/search?q=${'a'.repeat(20_000)}`).expect(431);
  });

  test('an announced body gets a 413 before it is sent', async () => {
    const reply = await sendRawRequest(
      'POST /search HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000000000\r\n\r\n',
    );

    assert.match(reply, /^HTTP\/1\.1 413 /);
  });

  test('bytes that are not HTTP get a 400', async () => {
    assert.match(await sendRawRequest('not http\r\n\r\n'), /^HTTP\/1\.1 400 /);
  });
});
