import { buildClass } from '@baeumgil/core/test';
import { screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../test/fakes/createFakeKeyValueStorage.js';
import { renderApp } from '../../test/renderApp.jsx';
import { installDataset, openTab, pressControl } from '../../test/userActions.js';

const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

describe('in the Settings tab', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openTab('Settings');
  });

  test('the data version is shown with the last check', () => {
    expect(screen.getByLabelText(/^Version 2026-05-01, Checked /)).toBeVisible();
  });

  test('"Refresh data" reports unchanged data', async () => {
    await pressControl('Refresh data');

    expect(screen.getByText('Already up to date')).toBeVisible();
  });

  test('"Refresh data" installs a new version', async () => {
    await installDataset(services.apiClient, {
      version: '2026-06-01',
      institutions: [buildClass()],
    });

    expect(screen.getByText('Version 2026-06-01')).toBeVisible();
  });

  test('"Refresh data" shows the download progress', async () => {
    services.apiClient.downloadDataset.mockImplementation(
      ({ onProgress }) => new Promise(() => onProgress(0.4)),
    );

    await installDataset(services.apiClient, {
      version: '2026-06-01',
      institutions: [buildClass()],
    });

    expect(screen.getByText('Downloading (40%)')).toBeVisible();
  });

  test('"Refresh data" reports a network failure', async () => {
    services.apiClient.setOnline(false);

    await pressControl('Refresh data');

    expect(
      screen.getByText('The server could not be reached. Check your connection.'),
    ).toBeVisible();
  });

  test('the dark theme applies the dark palette', async () => {
    await pressControl('Theme');

    await pressControl('Dark', 'radio');

    expect(getTitle()).toHaveStyle({ color: '#F5F5F5' });
  });

  test('color-blind mode applies its palette', async () => {
    await pressControl('Colour-blind mode', 'switch');

    expect(getTitle()).toHaveStyle({ color: '#000000' });
  });

  test('the language setting overrides the system language', async () => {
    await pressControl('Language');

    await pressControl('한국어', 'radio');

    expect(screen.getByRole('heading', { name: '설정' })).toBeVisible();
  });

  test('a failed save shows a message', async () => {
    services.keyValueStorage.setItem.mockRejectedValue(new Error('Disk full.'));

    await pressControl('Colour-blind mode', 'switch');

    expect(screen.getByText(/^Your change could not be saved/)).toBeVisible();
  });

  test('a license row expands to its text', async () => {
    await pressControl('About Baeumgil');
    await pressControl('Licences');

    await pressControl('Pretendard');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
  });

  test('About credits the map data', async () => {
    await pressControl('About Baeumgil');

    expect(screen.getByText(/^© OpenStreetMap contributors/)).toBeVisible();
  });
});

test.each([
  ['ko', '배움길'],
  ['en', 'Baeumgil'],
  ['vi', 'Baeumgil'],
])('a phone set to "%s" shows the name %s', async (languageCode, name) => {
  await renderApp({ languageCode });

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('the app starts with an unreadable stored value and says so', async () => {
  await renderApp({ keyValueStorage: createFakeKeyValueStorage({ favorites: '{"state":' }) });

  expect(screen.getByText(/^Some saved data could not be read/)).toBeVisible();
});
