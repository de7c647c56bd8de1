import { buildInstitution } from '@baeumgil/core/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../test/renderApp.jsx';
import { getControl, pressControl } from '../../test/userActions.js';

const NAMES = ['가람학교', '누리학교', '다온학교'];

/** React gives a host element a new props object each time its parent renders. */
function captureRowProps() {
  return NAMES.map((name) => [
    getControl(name).props,
    getControl(`Favourite ${name}`, 'checkbox').props,
  ]);
}

async function listRerenderedRows(performAction) {
  const propsBefore = captureRowProps();
  await performAction();
  const propsAfter = captureRowProps();
  return NAMES.filter((_, index) =>
    propsAfter[index].some((props) => !propsBefore[index].includes(props)),
  );
}

beforeEach(async () => {
  await renderApp({
    institutions: NAMES.map((name, index) => buildInstitution({ id: `s-${index}`, name })),
  });
  await pressControl('Special Schools');
});

test('a keystroke re-renders no row before the debounce', async () => {
  const rerenderedRows = await listRerenderedRows(async () => {
    fireEvent.changeText(screen.getByRole('searchbox'), '학');
    await advanceTime(299);
  });

  expect(rerenderedRows).toEqual([]);
});

test('a star tap re-renders one row', async () => {
  const rerenderedRows = await listRerenderedRows(() =>
    pressControl('Favourite 누리학교', 'checkbox'),
  );

  expect(rerenderedRows).toEqual(['누리학교']);
});
