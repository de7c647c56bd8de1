import { buildNotice } from '@baeumgil/core/test';
import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp.jsx';
import {
  getControl,
  openTab,
  pickHomeRegion,
  pressControl,
  starInstitutions,
  toggleSetting,
} from '../../test/userActions.js';

const OLDER_NOTICE = buildNotice({
  id: 'n-1',
  title: '돌봄 안내',
  body: '<b>방학</b> 돌봄',
  sentAt: '2025-05-01T12:00:00Z',
});
const NEWER_NOTICE = buildNotice({ id: 'n-2', title: '배치 안내', sentAt: '2025-05-02T12:00:00Z' });

let services;

function emitNotice(notice) {
  return act(() => services.pushService.emitNotice(notice));
}

beforeEach(async () => {
  services = await renderApp();
});

test('picking the requested region goes on to turn push on', async () => {
  await openTab('Settings');
  await pressControl('Push notices', 'switch');

  await pressControl('Busan', 'radio');

  expect(await services.pushService.getTopics()).toEqual(['region:26']);
});

test('a refused permission leaves the toggle off and says why', async () => {
  services.pushService.setPermissionGranted(false);
  await openTab('Settings');

  await pressControl('Favourite centre alerts', 'switch');

  expect(getControl('Favourite centre alerts', 'switch')).not.toBeChecked();
  expect(screen.getByText(/^Alerts are off because notifications are not allowed/)).toBeVisible();
});

describe('with a region and push off', () => {
  beforeEach(async () => {
    await pickHomeRegion('Seoul');
    await pressControl('Notices');
  });

  const pullToRefresh = () =>
    act(() => screen.getByTestId('notice-list').props.refreshControl.props.onRefresh());

  test('pull to refresh lists a new notice', async () => {
    await emitNotice(OLDER_NOTICE);

    await pullToRefresh();

    expect(getControl('돌봄 안내')).toHaveAccessibleName('돌봄 안내, Seoul, 1 May 2025, Unread');
  });

  test('a failed refresh shows a message', async () => {
    services.pushService.setOnline(false);

    await pullToRefresh();

    expect(screen.getByText('Notices could not be loaded. Check your connection.')).toBeVisible();
  });
});

describe('with two regional notices received', () => {
  beforeEach(async () => {
    await pickHomeRegion('Seoul');
    await toggleSetting('Push notices');
    await emitNotice(OLDER_NOTICE);
    await emitNotice(NEWER_NOTICE);
  });

  test("Home's banner shows the latest and leads to the list, newest first", async () => {
    await pressControl('배치 안내');

    expect(screen.getAllByText(/ 안내$/).map((title) => title.props.children)).toEqual([
      '배치 안내',
      '돌봄 안내',
    ]);
  });

  test('opening one marks only that one read', async () => {
    await pressControl('Notices');

    await pressControl('돌봄 안내');
    await pressControl('Back');

    expect(screen.getByLabelText(/Unread$/)).toHaveAccessibleName(/^배치 안내/);
  });

  test('"Mark all read" leaves no unread row', async () => {
    await pressControl('Notices');

    await pressControl('Mark all read');

    expect(screen.queryByLabelText(/Unread$/)).toBeNull();
  });

  test('a notification tap in another tab opens the body as plain text', async () => {
    await openTab('Settings');

    await act(async () => services.pushService.tapNotification('n-1'));

    expect(screen.getByText('<b>방학</b> 돌봄')).toHaveProp('selectable', true);
  });

  test('a notification tap that starts the app opens the notice once', async () => {
    const { keyValueStorage, pushService } = services;
    screen.unmount();
    pushService.tapNotification('n-1');

    await renderApp({ keyValueStorage, pushService });

    expect(screen.getByRole('heading', { name: '돌봄 안내' })).toBeVisible();
    await pressControl('Back');
    expect(getControl('Special Schools')).toBeVisible();
  });

  test('an open notice that is retracted says so', async () => {
    await pressControl('Notices');
    await pressControl('돌봄 안내');

    await act(() => services.pushService.retractNotice('n-1'));

    expect(screen.getByText('This notice is no longer available')).toBeVisible();
  });
});

describe('a center notice', () => {
  beforeEach(async () => {
    await starInstitutions('Support Centres', ['중부특수교육지원센터']);
    await toggleSetting('Favourite centre alerts');
    await emitNotice({ ...OLDER_NOTICE, source: 'center', centerId: 'e-0001' });
    await pressControl('Notices');
  });

  test('names the center with its region', () => {
    expect(screen.getByText('Seoul · 중부특수교육지원센터')).toBeVisible();
  });

  test('links to the Details of its center', async () => {
    await pressControl('돌봄 안내');

    await pressControl('중부특수교육지원센터');

    expect(screen.getByRole('heading', { name: '중부특수교육지원센터' })).toBeVisible();
  });
});
