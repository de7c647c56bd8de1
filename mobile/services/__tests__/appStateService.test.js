import { AppState } from 'react-native';

import { appStateService } from '../appStateService.js';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in state %p, isActive is %p', (appState, expectedIsActive) => {
  AppState.currentState = appState;

  expect(appStateService.isActive()).toBe(expectedIsActive);
});

it.each([
  [['inactive', 'active'], []],
  [
    ['background', 'active'],
    [false, true],
  ],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
])('for the states %j, onChange reports %j', (appStates, expectedValues) => {
  AppState.currentState = 'active';
  const reportedValues = [];
  appStateService.onChange((isActive) => reportedValues.push(isActive));
  const [, listener] = AppState.addEventListener.mock.lastCall;

  appStates.forEach((appState) => listener(appState));

  expect(reportedValues).toEqual(expectedValues);
});

it('removes its listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appStateService.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
