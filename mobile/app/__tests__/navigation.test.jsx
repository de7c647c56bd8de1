import { buildInstitution } from '@baeumgil/core/test';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from '../../test/createFakeServices.js';
import { renderApp, renderAppWithServices } from '../../test/renderApp.jsx';
import {
  enterQuery,
  getViewTitle,
  listResultNames,
  openDetails,
  openTab,
  pressControl,
} from '../../test/userActions.js';

afterEach(() => console.error.mockRestore?.());

test('going back keeps the query', async () => {
  await renderApp({
    institutions: [buildInstitution({ id: 's-2', name: '누리학교' }), buildInstitution()],
  });
  await pressControl('Special Schools');
  await enterQuery('한빛');
  await pressControl('한빛학교');

  await pressControl('Back');

  expect(listResultNames()).toEqual(['한빛학교']);
});

test('a covered list stays mounted, which keeps its scroll offset', async () => {
  await renderApp();
  await pressControl('Special Schools');
  const list = screen.getByTestId('search-results');

  await pressControl('한빛학교');

  expect(list).toBeOnTheScreen();
});

test('a covered view is hidden from screen readers', async () => {
  await renderApp();

  await openDetails('Special Schools', '한빛학교');

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('each tab keeps its history', async () => {
  await renderApp();
  await openDetails('Special Schools', '한빛학교');

  await openTab('Settings');
  await openTab('Find');

  expect(getViewTitle()).toHaveTextContent('한빛학교');
});

test('a second tap on the tab returns to its root view', async () => {
  await renderApp();
  await openDetails('Special Schools', '한빛학교');

  await openTab('Find');

  expect(getViewTitle()).toHaveTextContent('Baeumgil');
});

describe('with the keyboard open', () => {
  const hideKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardDidHide'));

  beforeEach(async () => {
    await renderApp();
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }),
    );
  });

  afterEach(hideKeyboard);

  test('the tab bar is hidden', () => {
    expect(screen.queryByLabelText('Settings')).toBeNull();
  });

  test('the tab bar returns when the keyboard closes', async () => {
    await hideKeyboard();

    expect(screen.getByLabelText('Settings')).toBeVisible();
  });
});

test('a render error shows a message whose button returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = () => {
    throw new Error('MapView failed to render.');
  };
  await renderAppWithServices({ ...createFakeServices(), MapView });
  await openDetails('Special Schools', '한빛학교');

  await pressControl('Back to Home');

  expect(getViewTitle()).toHaveTextContent('Baeumgil');
});
