import { buildClass, buildInstitution } from '@baeumgil/core/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, relaunchApp, renderApp } from '../../test/renderApp.jsx';
import {
  deleteBySwipe,
  getControl,
  installDataset,
  openTab,
  pressControl,
  queryControl,
  starInstitutions,
  startSwipe,
} from '../../test/userActions.js';

const SCHOOL_NAMES = ['가람학교', '누리학교', '다온학교'];
const INSTITUTIONS = [
  buildClass(),
  ...SCHOOL_NAMES.map((name, index) => buildInstitution({ id: `s-${index}`, name })),
];

function listFavoriteNames() {
  return screen
    .queryAllByLabelText(/^Call /)
    .map((button) => button.props.accessibilityLabel.replace('Call ', ''));
}

test('a fresh install shows "No favourites yet"', async () => {
  await renderApp();

  await openTab('Favourites');

  expect(screen.getByText('No favourites yet')).toBeVisible();
});

test('the empty state leads to Home', async () => {
  await renderApp();
  await openTab('Favourites');

  await pressControl('Find institutions');

  expect(getControl('Special Schools')).toBeVisible();
});

describe('with three saved schools', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ institutions: INSTITUTIONS });
    await starInstitutions('Special Schools', SCHOOL_NAMES);
    await openTab('Favourites');
  });

  test('rows are grouped by kind, newest first', async () => {
    await openTab('Find');
    await starInstitutions('Special Classes', ['가온초등학교']);

    await openTab('Favourites');

    expect(listFavoriteNames()).toEqual(['다온학교', '누리학교', '가람학교', '가온초등학교']);
  });

  test('favorites survive a relaunch', async () => {
    await relaunchApp(services, { isOnline: false });

    await openTab('Favourites');

    expect(listFavoriteNames()).toEqual(['다온학교', '누리학교', '가람학교']);
  });

  test('the press that ends a swipe does not open Details', async () => {
    startSwipe('누리학교');

    await pressControl('누리학교');

    expect(screen.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  });

  test('one Undo restores several deleted rows at their indexes', async () => {
    await deleteBySwipe('누리학교');
    await deleteBySwipe('다온학교');

    await pressControl('Undo');

    expect(listFavoriteNames()).toEqual(['다온학교', '누리학교', '가람학교']);
  });

  test('Undo disappears after 4 s', async () => {
    await deleteBySwipe('누리학교');

    await advanceTime(4000);

    expect(queryControl('Undo')).toBeNull();
  });

  test('Undo lasts longer with a screen reader', async () => {
    await act(async () =>
      services.accessibilityService.setPreferences({ isScreenReaderEnabled: true }),
    );
    await deleteBySwipe('누리학교');

    await advanceTime(15_000);

    expect(getControl('Undo')).toBeVisible();
  });

  test('a screen reader deletes a row through its accessibility action', () => {
    fireEvent(getControl('누리학교'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(listFavoriteNames()).toEqual(['다온학교', '가람학교']);
  });

  test('an unlisted favorite offers only Delete', async () => {
    await installDataset(services.apiClient, { version: 'v2', institutions: [buildClass()] });

    await openTab('Favourites');

    expect(screen.getByRole('button', { name: /누리학교/ })).toHaveAccessibleName(
      'Delete 누리학교',
    );
  });

  test('an unlisted favorite recovers when its id returns', async () => {
    await installDataset(services.apiClient, { version: 'v2', institutions: [buildClass()] });
    await installDataset(services.apiClient, { version: 'v3', institutions: INSTITUTIONS });

    await openTab('Favourites');

    expect(listFavoriteNames()).toEqual(['다온학교', '누리학교', '가람학교']);
  });

  test('a dataset that is not loaded marks nothing as unlisted', async () => {
    await relaunchApp({ keyValueStorage: services.keyValueStorage }, { isOnline: false });

    await openTab('Favourites');

    expect(screen.getByLabelText('누리학교')).toBeVisible();
  });
});
