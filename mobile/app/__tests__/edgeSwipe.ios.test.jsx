import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from '../../test/renderApp.jsx';
import { getViewTitle, pressControl } from '../../test/userActions.js';

test.each([
  [400, 'Baeumgil'],
  [30, 'Special Schools'],
])('an edge swipe of %i points ends on "%s"', async (translationX, expectedTitle) => {
  await renderApp();
  await pressControl('Special Schools');

  fireGestureHandler(getByGestureTestId('edge-swipe-1'), [{ translationX, velocityX: 0 }]);
  await advanceTime();

  expect(getViewTitle()).toHaveTextContent(expectedTitle);
});
