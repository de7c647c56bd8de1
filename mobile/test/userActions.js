import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { Platform } from 'react-native';

import { advanceTime } from './renderApp.jsx';

const SEARCH_DEBOUNCE_MS = 300;

/** Matches the accessible name `name`, alone or followed by further comma-separated parts. */
function createNamePattern(name) {
  return new RegExp(`^${escapeRegExp(name)}(,|$)`);
}

function queryAllControls(name, role) {
  const pattern = createNamePattern(name);
  return screen.queryAllByRole(role).filter(({ props }) => pattern.test(props.accessibilityLabel));
}

export function queryControl(name, role = 'button') {
  return queryAllControls(name, role)[0] ?? null;
}

export function getControl(name, role = 'button') {
  const controls = queryAllControls(name, role);
  if (controls.length !== 1) {
    throw new Error(`Expected one ${role} named "${name}", found ${controls.length}.`);
  }
  return controls[0];
}

export function getViewTitle() {
  return screen.getAllByRole('heading')[0];
}

export async function pressControl(name, role) {
  await userEvent.press(getControl(name, role));
  await advanceTime();
}

export function openTab(title) {
  return pressControl(title, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function enterQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

/** Returns the names in the rendered result rows, in order. */
export function listResultNames() {
  return screen
    .queryAllByLabelText(/^Favourite /)
    .map((star) => star.props.accessibilityLabel.replace('Favourite ', ''));
}

/** From Home, opens the Details of `name` in the search titled `kindTitle`. */
export async function openDetails(kindTitle, name) {
  await pressControl(kindTitle);
  await pressControl(name);
}

/** From Home, opens the Nearby map of the search titled `kindTitle`. */
export async function openNearby(kindTitle) {
  await pressControl(kindTitle);
  await pressControl('Map');
}

/** From Home, stars `names` in order in the search titled `kindTitle`, and returns to Home. */
export async function starInstitutions(kindTitle, names) {
  await pressControl(kindTitle);
  for (const name of names) await pressControl(`Favourite ${name}`, 'checkbox');
  await pressControl('Back');
}

/** Presses the switch named `title` in Settings and returns to the Find tab. */
export async function toggleSetting(title) {
  await openTab('Settings');
  await pressControl(title, 'switch');
  await openTab('Find');
}

/** From Home, picks the home region through the notice banner. */
export async function pickHomeRegion(regionName) {
  await pressControl('Choose your region');
  await pressControl(regionName, 'radio');
}

/** Publishes `dataset` on the fake server and presses "Refresh data" in Settings. */
export async function installDataset(apiClient, dataset) {
  apiClient.publishDataset(dataset);
  await openTab('Settings');
  await pressControl('Refresh data');
}

/** Reports a left swipe on the favorite `name`. The gesture itself is native; Playwright runs it. */
export function startSwipe(name) {
  fireEvent(screen.getByLabelText(createNamePattern(name)), 'swipeableOpenStartDrag');
}

export async function deleteBySwipe(name) {
  startSwipe(name);
  await pressControl(`Delete ${name}`);
}
