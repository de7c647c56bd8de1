import { buildCenter, buildNotice } from '@baeumgil/core/test';

import { receiveMessage } from '../receiveMessage.js';
import { loadApp } from './noticeFixtures.js';

jest.useFakeTimers();

let app;

function deliverMessage(overrides) {
  const message = { notices: [buildNotice()], retractedIds: [], isBacklog: false, ...overrides };
  return receiveMessage(app.stores, app.pushService, message);
}

beforeEach(async () => {
  app = await loadApp();
  await app.updateSettings({
    homeRegion: '11',
    pushNoticesEnabled: true,
    centerAlertsEnabled: true,
  });
});

test('presents a new regional notice', async () => {
  await deliverMessage({ notices: [buildNotice({ title: '설명회', body: '5월 3일' })] });

  expect(app.pushService.getNotifications()).toEqual([
    { id: 'notice-1', title: '설명회', subtitle: null, body: '5월 3일' },
  ]);
});

test('names the centre in its notification', async () => {
  app.stores.favorites.getState().addFavorite(buildCenter());

  await deliverMessage({ notices: [buildNotice({ source: 'center', centerId: 'e-0001' })] });

  expect(app.pushService.getNotifications()).toMatchObject([{ subtitle: '중부특수교육지원센터' }]);
});

test('presents the newest notice last', async () => {
  await deliverMessage({ notices: [buildNotice({ id: 'older' }), buildNotice({ id: 'newer' })] });

  expect(app.pushService.getPresentedIds()).toEqual(['older', 'newer']);
});

test('alerts once for a notice delivered twice', async () => {
  await deliverMessage();
  await deliverMessage();

  expect(app.pushService.getPresentedIds()).toEqual(['notice-1']);
});

test('stores a backlog without alerting', async () => {
  await deliverMessage({ isBacklog: true });

  expect(app.getNoticeIds()).toEqual(['notice-1']);
  expect(app.pushService.getPresentedIds()).toEqual([]);
});

test.each([{ pushNoticesEnabled: false }, { homeRegion: '26' }])(
  'does not alert for a topic left through %j',
  async (changedSettings) => {
    await app.updateSettings(changedSettings);

    await deliverMessage();

    expect(app.pushService.getPresentedIds()).toEqual([]);
  },
);

test('a retraction removes the row and the notification', async () => {
  await deliverMessage();

  await deliverMessage({ notices: [], retractedIds: ['notice-1'] });

  expect(app.getNoticeIds()).toEqual([]);
  expect(app.pushService.getNotifications()).toEqual([]);
});

test('does not alert for a notice that the same message retracts', async () => {
  await deliverMessage({ retractedIds: ['notice-1'] });

  expect(app.pushService.getPresentedIds()).toEqual([]);
});

test('the notification is dismissed when its notice is read', async () => {
  await deliverMessage();

  app.stores.notices.getState().markNoticeRead('notice-1');

  expect(app.pushService.getNotifications()).toEqual([]);
});

test('stores a notice whose notification fails', async () => {
  jest.spyOn(app.pushService, 'presentNotification').mockRejectedValue(new Error('Not allowed'));

  await deliverMessage();

  expect(app.getNoticeIds()).toEqual(['notice-1']);
});

describe('a redelivery after a failed save', () => {
  beforeEach(async () => {
    app.keyValueStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(deliverMessage()).rejects.toThrow('Disk full');
  });

  test('saves the notice', async () => {
    await deliverMessage();

    const relaunchedApp = await loadApp(app);
    expect(relaunchedApp.getNoticeIds()).toEqual(['notice-1']);
  });

  test('does not alert again', async () => {
    await deliverMessage();

    expect(app.pushService.getPresentedIds()).toEqual(['notice-1']);
  });
});
