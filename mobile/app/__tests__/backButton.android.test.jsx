import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../../test/renderApp.jsx';
import {
  getViewTitle,
  openDetails,
  openNearby,
  openTab,
  pressControl,
} from '../../test/userActions.js';

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => renderApp());

test('Back closes only the top view', async () => {
  await openDetails('Special Schools', '한빛학교');

  await pressHardwareBack();

  expect(getViewTitle()).toHaveTextContent('Special Schools');
});

test("Back closes the marker's sheet before its view", async () => {
  await openNearby('Special Schools');
  await pressControl('한빛학교');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: '1 found within 3 km' })).toBeVisible();
});

test('Back in another tab returns to the Find tab with its history', async () => {
  await openDetails('Special Schools', '한빛학교');
  await openTab('Settings');

  await pressHardwareBack();

  expect(getViewTitle()).toHaveTextContent('한빛학교');
});
