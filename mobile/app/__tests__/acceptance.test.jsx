import { buildClass, buildInstitution, buildNotice } from '@baeumgil/core/test';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../test/renderApp.jsx';
import {
  deleteBySwipe,
  enterQuery,
  getControl,
  installDataset,
  listResultNames,
  openDetails,
  openNearby,
  openTab,
  pickHomeRegion,
  pressControl,
  queryControl,
  starInstitutions,
  toggleSetting,
} from '../../test/userActions.js';

test('check 1: a first run offline shows Retry, which loads the data once connected', async () => {
  const { apiClient } = await renderApp({ isOnline: false });
  expect(screen.getByText('Connect once to load institution data')).toBeVisible();

  apiClient.setOnline(true);
  await pressControl('Retry');
  await pressControl('Special Schools');

  expect(listResultNames()).toEqual(['한빛학교']);
});

test('check 2: part of a name lists the matching schools without waiting for the server', async () => {
  const { apiClient } = await renderApp({
    institutions: [buildInstitution({ id: 's-2', name: '누리학교' }), buildInstitution()],
  });
  apiClient.searchInstitutions.mockReturnValue(new Promise(() => {}));
  await pressControl('Special Schools');

  await enterQuery('한빛');

  expect(listResultNames()).toEqual(['한빛학교']);
});

test('check 3: the hearing chip lists only schools with hearing among their areas', async () => {
  await renderApp({
    institutions: [
      buildInstitution({ id: 's-1', name: '가람학교', disabilityAreas: ['visual'] }),
      buildInstitution({ id: 's-2', name: '누리학교', disabilityAreas: ['visual', 'hearing'] }),
      buildInstitution({ id: 's-3', name: '다온학교', disabilityAreas: [] }),
      buildInstitution({ id: 's-4', name: '한빛학교', disabilityAreas: ['hearing'] }),
    ],
  });
  await pressControl('Special Schools');

  await pressControl('Hearing', 'checkbox');

  expect(listResultNames()).toEqual(['누리학교', '한빛학교']);
});

test('check 4: the center search has no disability chips', async () => {
  await renderApp();

  await pressControl('Support Centres');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Favourite 중부특수교육지원센터');
});

test('check 5: with location, Nearby pins schools within 3 km and the sheet shows the distance', async () => {
  await renderApp({
    institutions: [
      buildInstitution({ id: 's-1', name: '누리학교', lat: 37.5945, lon: 126.978 }),
      buildInstitution({ id: 's-2', name: '한빛학교', lat: 37.5915, lon: 126.978 }),
    ],
  });

  await openNearby('Special Schools');
  await pressControl('한빛학교');

  expect(queryControl('누리학교')).toBeNull();
  expect(screen.getByText('2.8 km')).toBeVisible();
});

test('check 6: with location denied, Nearby shows the region and the banner, and the toggle stays off', async () => {
  const { locationService } = await renderApp();
  locationService.setDeviceState({ promptResult: 'denied' });
  await pickHomeRegion('Busan');

  await openNearby('Special Schools');

  expect(screen.getByTestId('map').props.camera.center).toEqual({ lat: 35.1798, lon: 129.075 });
  expect(screen.getByText('Turn on location to see nearby places')).toBeVisible();
  await openTab('Settings');
  expect(getControl('Use my location', 'switch')).not.toBeChecked();
});

test('check 7: Call opens the dialer with the digits of the number', async () => {
  const { linkingService } = await renderApp();
  await openDetails('Special Schools', '한빛학교');

  await pressControl('Call');

  expect(linkingService.openDialer).toHaveBeenCalledWith('025550101');
});

test('check 7: Call is disabled without a phone number', async () => {
  await renderApp({ institutions: [buildInstitution({ phone: null })] });

  await openDetails('Special Schools', '한빛학교');

  expect(getControl('Call')).toBeDisabled();
});

test('check 8: a starred class is deleted by a swipe and restored by Undo within 4 s', async () => {
  await renderApp();
  await starInstitutions('Special Classes', ['가온초등학교']);
  await openTab('Favourites');

  await deleteBySwipe('가온초등학교');
  expect(queryControl('가온초등학교')).toBeNull();

  await advanceTime(3500);
  await pressControl('Undo');
  expect(getControl('가온초등학교')).toBeVisible();
});

test('check 9: Share sends the name, address, phone and homepage as plain text', async () => {
  const { shareService } = await renderApp();
  await openDetails('Special Schools', '한빛학교');

  await pressControl('Share');

  expect(shareService.shareText).toHaveBeenCalledWith(
    '한빛학교\nAddress: 서울특별시 종로구 배움로 12\nPhone: 02-555-0101\nHomepage: https://hanbit.example',
  );
});

test('check 10: a message to a favorite center alerts and is listed as unread', async () => {
  const { pushService } = await renderApp();
  await pickHomeRegion('Seoul');
  await toggleSetting('Push notices');
  await toggleSetting('Favourite centre alerts');
  await starInstitutions('Support Centres', ['중부특수교육지원센터']);

  await act(() =>
    pushService.emitNotice(
      buildNotice({ source: 'center', centerId: 'e-0001', title: '가족 행사' }),
    ),
  );
  await pressControl('Notices');

  expect(pushService.getNotifications()).toMatchObject([{ title: '가족 행사' }]);
  expect(getControl('가족 행사')).toHaveAccessibleName(/Unread$/);
});

test('check 11: turning on push without a home region asks for the region first', async () => {
  const { pushService } = await renderApp();
  await openTab('Settings');

  await pressControl('Push notices', 'switch');

  expect(screen.getByRole('heading', { name: 'Pick a region first' })).toBeVisible();
  expect(await pushService.getTopics()).toEqual([]);
});

test('check 12: a favorite missing from a new dataset is marked "No longer listed"', async () => {
  const { apiClient } = await renderApp();
  await starInstitutions('Special Schools', ['한빛학교']);

  await installDataset(apiClient, { version: '2026-06-01', institutions: [buildClass()] });
  await openTab('Favourites');

  expect(screen.getByLabelText('한빛학교, No longer listed')).toBeVisible();
});
