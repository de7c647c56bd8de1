import { buildNotice } from '@baeumgil/core/test';

import { flushPromises } from '../../../test/flushPromises.js';
import { createPushServiceFixture, recordMessages } from './createPushServiceFixture.js';

jest.useFakeTimers();

const CENTER_NOTICE = buildNotice({ id: 'center-notice', source: 'center', centerId: 'e-0001' });

let pushService, feed, keyValueStorage;

function relaunchService() {
  return createPushServiceFixture({ feed, keyValueStorage }).pushService;
}

beforeEach(async () => {
  ({ pushService, feed, keyValueStorage } = createPushServiceFixture());
  await pushService.subscribe('region:11');
});

afterEach(() => pushService.stopPolling());

describe('after a relaunch', () => {
  test('the installation id is unchanged', async () => {
    const token = await pushService.register();

    expect(await relaunchService().register()).toBe(token);
  });

  test('only the notices that came while closed are delivered, as new', async () => {
    recordMessages(pushService);
    feed.emitNotice(buildNotice({ id: 'before-close' }));
    await pushService.pollOnce();
    feed.emitNotice(buildNotice({ id: 'while-closed' }));
    const relaunchedService = relaunchService();
    const received = recordMessages(relaunchedService);

    await relaunchedService.subscribe('region:11');
    await relaunchedService.pollOnce();

    expect(received).toMatchObject({ backlogIds: [], newIds: ['while-closed'] });
  });

  test('a notice whose callback never finished is delivered again', async () => {
    pushService.onMessage(() => new Promise(() => {}));
    feed.emitNotice(buildNotice());
    pushService.pollOnce();
    await flushPromises();
    const relaunchedService = relaunchService();
    const received = recordMessages(relaunchedService);

    await relaunchedService.pollOnce();

    expect(received.newIds).toEqual(['notice-1']);
  });

  test.each(['{', '{"topics":7}'])('the corrupt subscription %s counts as empty', async (text) => {
    keyValueStorage.items.pushSubscription = text;

    expect(await relaunchService().getTopics()).toEqual([]);
  });

  test('a failed read of the subscription is retried', async () => {
    const relaunchedService = relaunchService();
    keyValueStorage.getItem.mockRejectedValueOnce(new Error('Storage locked'));
    await expect(relaunchedService.getTopics()).rejects.toThrow('Storage locked');

    expect(await relaunchedService.getTopics()).toEqual(['region:11']);
  });
});

describe('the cursor', () => {
  test('does not advance while no callback is registered', async () => {
    feed.emitNotice(buildNotice());
    await expect(pushService.pollOnce()).rejects.toThrow('No onMessage callback');
    const received = recordMessages(pushService);

    await pushService.pollOnce();

    expect(received.newIds).toEqual(['notice-1']);
  });

  test('ignores a response that was requested before a topic was added', async () => {
    const received = recordMessages(pushService);
    feed.getNotices.mockImplementationOnce(async () => {
      await pushService.subscribe('center:e-0001');
      feed.emitNotice(CENTER_NOTICE);
      return { notices: [], retractedIds: [], nextCursor: '1' };
    });

    await pushService.pollOnce();

    expect(received.newIds).toEqual(['center-notice']);
  });

  test('lets only one of two concurrent polls deliver a notice', async () => {
    const received = recordMessages(pushService);
    feed.emitNotice(buildNotice());

    await Promise.all([pushService.pollOnce(), pushService.pollOnce()]);

    expect(received.newIds).toEqual(['notice-1']);
  });
});

describe('the long poll', () => {
  beforeEach(async () => {
    pushService.startPolling();
    await flushPromises();
  });

  test('restarts with an added topic', async () => {
    await pushService.subscribe('center:e-0001');
    await flushPromises();

    expect(feed.getNotices).toHaveBeenLastCalledWith(
      expect.objectContaining({ topics: ['region:11', 'center:e-0001'], timeoutSeconds: 25 }),
    );
  });

  test('holds one request after a repeated start', async () => {
    pushService.startPolling();
    await flushPromises();

    expect(feed.countWaitingPolls()).toBe(1);
  });

  test('is aborted by stopPolling', () => {
    pushService.stopPolling();

    expect(feed.countWaitingPolls()).toBe(0);
  });

  test('ends when the last topic is left', async () => {
    await pushService.unsubscribe('region:11');
    await flushPromises();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('resumes when a first topic is subscribed', async () => {
    await pushService.unsubscribe('region:11');
    await flushPromises();

    await pushService.subscribe('region:26');
    await flushPromises();

    expect(feed.countWaitingPolls()).toBe(1);
  });

  test('writes nothing while the feed is idle', async () => {
    keyValueStorage.setItem.mockClear();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  test('leaves its backoff delay when pollOnce succeeds', async () => {
    feed.setOnline(false);
    await jest.advanceTimersByTimeAsync(120_000);
    feed.setOnline(true);

    await pushService.pollOnce();
    await flushPromises();

    expect(feed.countWaitingPolls()).toBe(1);
  });
});
