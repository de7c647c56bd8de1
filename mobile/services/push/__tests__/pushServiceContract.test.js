import { buildNotice } from '@baeumgil/core/test';

import { createFakePush } from '../../../../dev/fakePush.js';
import { flushPromises } from '../../../test/flushPromises.js';
import { createPushServiceFixture, recordMessages } from './createPushServiceFixture.js';

jest.useFakeTimers();

const CENTER_NOTICE = buildNotice({ id: 'center-notice', source: 'center', centerId: 'e-0001' });

function createRealSubject() {
  const { pushService, feed, notificationAdapter } = createPushServiceFixture();
  return { pushService, controls: { ...feed, ...notificationAdapter } };
}

function createFakeSubject() {
  const fakePush = createFakePush();
  return { pushService: fakePush, controls: fakePush };
}

test('the fake has every method of the real service', () => {
  const methodNames = Object.keys(createRealSubject().pushService);

  expect(Object.keys(createFakePush())).toEqual(expect.arrayContaining(methodNames));
});

describe.each([
  ['real', createRealSubject],
  ['fake', createFakeSubject],
])('the %s PushService', (_name, createSubject) => {
  let pushService, controls, received;

  beforeEach(() => {
    ({ pushService, controls } = createSubject());
    received = recordMessages(pushService);
  });

  afterEach(() => pushService.stopPolling());

  test('returns the same token from each registration', async () => {
    const token = await pushService.register();

    expect(await pushService.register()).toBe(token);
  });

  test('registers while offline', async () => {
    await controls.setOnline(false);

    expect(await pushService.register()).toEqual(expect.any(String));
  });

  test('returns no token when permission is refused', async () => {
    controls.setPermissionGranted(false);

    expect(await pushService.register()).toBeNull();
  });

  test('reports a revoked permission', async () => {
    await pushService.register();

    controls.setPermissionGranted(false);

    expect(await pushService.hasPermission()).toBe(false);
  });

  test('lists the topics after pending changes', async () => {
    pushService.subscribe('region:11', 'center:e-0001');
    pushService.unsubscribe('region:11');

    expect(await pushService.getTopics()).toEqual(['center:e-0001']);
  });

  test('delivers the earlier notices of a new topic only as backlog', async () => {
    for (const id of ['a', 'b', 'c']) await controls.emitNotice(buildNotice({ id }));

    await pushService.subscribe('region:11');
    await pushService.pollOnce();

    expect(received).toMatchObject({ backlogIds: ['a', 'b', 'c'], newIds: [] });
  });

  test('rejects an offline subscribe and leaves the topic out', async () => {
    await controls.setOnline(false);

    await expect(pushService.subscribe('region:11')).rejects.toThrow();

    expect(await pushService.getTopics()).toEqual([]);
  });

  test('loads a backlog without subscribing', async () => {
    await controls.emitNotice(buildNotice());

    await pushService.loadBacklog('region:11');

    expect(received.backlogIds).toEqual(['notice-1']);
    expect(await pushService.getTopics()).toEqual([]);
  });

  describe('with a subscribed region', () => {
    beforeEach(() => pushService.subscribe('region:11'));

    test('delivers a notice while polling', async () => {
      pushService.startPolling();

      await controls.emitNotice(buildNotice());
      await flushPromises();

      expect(received.newIds).toEqual(['notice-1']);
    });

    test('delivers nothing after polling stops', async () => {
      pushService.startPolling();
      await flushPromises();

      pushService.stopPolling();
      await controls.emitNotice(buildNotice());
      await jest.advanceTimersByTimeAsync(60_000);

      expect(received.newIds).toEqual([]);
    });

    test('delivers a notice published while offline once the network returns', async () => {
      pushService.startPolling();
      await controls.setOnline(false);
      await controls.emitNotice(buildNotice());
      await jest.advanceTimersByTimeAsync(120_000);

      await controls.setOnline(true);
      await jest.advanceTimersByTimeAsync(30_000);

      expect(received.newIds).toEqual(['notice-1']);
    });

    test('does not repeat a notice in the next poll', async () => {
      await controls.emitNotice(buildNotice());

      await pushService.pollOnce();
      await pushService.pollOnce();

      expect(received.newIds).toEqual(['notice-1']);
    });

    test('delivers every pending notice in one pollOnce', async () => {
      for (const id of ['a', 'b', 'c']) await controls.emitNotice(buildNotice({ id }));

      await pushService.pollOnce();

      expect(received.newIds).toEqual(['a', 'b', 'c']);
    });

    test('rejects pollOnce while offline', async () => {
      await controls.setOnline(false);

      await expect(pushService.pollOnce()).rejects.toThrow();
    });

    test('ignores the notices of other topics', async () => {
      await controls.emitNotice(CENTER_NOTICE);

      await pushService.pollOnce();

      expect(received.newIds).toEqual([]);
    });

    test('delivers nothing for a topic that was left while offline', async () => {
      await controls.emitNotice(buildNotice());
      await controls.setOnline(false);

      await pushService.unsubscribe('region:11');
      await controls.setOnline(true);
      await pushService.pollOnce();

      expect(received.newIds).toEqual([]);
    });

    test.each(['region:11', 'center:e-0001'])(
      'keeps a pending notice new when %s is subscribed',
      async (topic) => {
        await controls.emitNotice(buildNotice());

        await pushService.subscribe(topic);
        await pushService.pollOnce();

        expect(received).toMatchObject({ backlogIds: [], newIds: ['notice-1'] });
      },
    );

    test('redelivers a notice after a callback rejects', async () => {
      pushService.onMessage(jest.fn().mockRejectedValueOnce(new Error('Disk full')));
      await controls.emitNotice(buildNotice());
      await expect(pushService.pollOnce()).rejects.toThrow('Disk full');

      await pushService.pollOnce();

      expect(received.newIds).toEqual(['notice-1', 'notice-1']);
    });

    test('delivers a retraction', async () => {
      await controls.emitNotice(buildNotice());
      await pushService.pollOnce();

      await controls.retractNotice('notice-1');
      await pushService.pollOnce();

      expect(received.retractedIds).toEqual(['notice-1']);
    });
  });
});
