import { buildNotice } from '@baeumgil/core/test';
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFakeServices } from '../../test/createFakeServices.js';
import { advanceTime, renderApp, renderAppWithServices } from '../../test/renderApp.jsx';
import {
  enterQuery,
  listResultNames,
  pickHomeRegion,
  pressControl,
  starInstitutions,
} from '../../test/userActions.js';

const MIN_TARGET_SIZE = 48;

// The controls to press, from Home, to reach each screen and sheet.
const ROUTES = {
  home: [],
  search: ['Special Classes'],
  filters: ['Special Classes', 'Filters: All regions'],
  details: ['Special Schools', '한빛학교'],
  note: ['Special Schools', '한빛학교', 'My note'],
  institutionMap: ['Special Schools', '한빛학교', 'Map'],
  nearbyMap: ['Special Schools', 'Map'],
  markerSheet: ['Special Schools', 'Map', '한빛학교'],
  nearbyList: ['Special Schools', 'Map', 'Show list'],
  guide: ['New to this?'],
  districtCenter: ['New to this?', 'Find my support centre'],
  notices: ['Notices'],
  notice: ['Notices', '추가 배치 신청 안내'],
  favorites: ['Favourites'],
  compare: ['Favourites', 'Compare'],
  settings: ['Settings'],
  regionSheet: ['Settings', 'Home region'],
  about: ['Settings', 'About Baeumgil'],
  licenses: ['Settings', 'About Baeumgil', 'Licences'],
};

/** Returns every exposed element that handles touches, whether or not it declares a role. */
function listControls() {
  const fakeMarkers = screen
    .queryAllByTestId('map')
    .flatMap((map) => within(map).queryAllByRole('button'));
  return screen.root
    .findAll(
      (element) =>
        typeof element.type === 'string' &&
        Boolean(element.props.onClick ?? element.props.onChangeText),
    )
    .filter((element) => !isHiddenFromAccessibility(element) && !fakeMarkers.includes(element));
}

const getLabel = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

function isSmallTarget({ type, props }) {
  const { minWidth, minHeight } = StyleSheet.flatten(props.style);
  if (type === 'TextInput') return !(props.multiline || minHeight >= MIN_TARGET_SIZE);
  return !(minWidth >= MIN_TARGET_SIZE && minHeight >= MIN_TARGET_SIZE);
}

describe.each(Object.entries(ROUTES))('every control of %s', (_screenName, route) => {
  beforeEach(async () => {
    const { pushService } = await renderApp();
    await pushService.emitNotice(buildNotice());
    await pickHomeRegion('Seoul');
    await starInstitutions('Special Schools', ['한빛학교']);
    await starInstitutions('Special Classes', ['가온초등학교']);
    for (const controlName of route) await pressControl(controlName, /^(button|tab)$/);
  });

  test('has a name', () => {
    const controls = listControls();

    expect(controls.length).toBeGreaterThan(3);
    for (const control of controls) expect(getLabel(control)).toMatch(/\S/);
  });

  test('has a role', () => {
    const controlsWithoutRole = listControls().filter(
      ({ type, props }) => type !== 'TextInput' && !props.role,
    );

    expect(controlsWithoutRole.map(getLabel)).toEqual([]);
  });

  test('has a 48 pt target', () => {
    expect(listControls().filter(isSmallTarget).map(getLabel)).toEqual([]);
  });
});

describe('with a screen reader', () => {
  let accessibilityService;

  async function getFocusedProps() {
    await advanceTime(400);
    return accessibilityService.moveFocus.mock.lastCall[0].props;
  }

  beforeEach(async () => {
    const services = createFakeServices();
    ({ accessibilityService } = services);
    accessibilityService.setPreferences({ isScreenReaderEnabled: true });
    await renderAppWithServices(services);
    await pressControl('Special Schools');
  });

  test('focus moves to the heading of a new view', async () => {
    expect(await getFocusedProps()).toMatchObject({ role: 'heading', children: 'Special Schools' });
  });

  test('focus returns to the control that opened a closed view', async () => {
    await pressControl('Back');

    expect((await getFocusedProps()).accessibilityLabel).toMatch(/^Special Schools, /);
  });

  test('focus moves to the heading of a sheet', async () => {
    await pressControl('Filters: All regions');

    expect(await getFocusedProps()).toMatchObject({ role: 'heading', children: 'Filters' });
  });

  test('focus returns to the control that opened a closed sheet', async () => {
    await pressControl('Filters: All regions');

    await pressControl('Close');

    expect((await getFocusedProps()).accessibilityLabel).toBe('Filters: All regions');
  });

  test('focus moves to the district step after a region is picked', async () => {
    await pressControl('Filters: All regions');

    await pressControl('Seoul', 'radio');

    expect(await getFocusedProps()).toMatchObject({ role: 'heading', children: 'Seoul' });
  });

  test('the result count is announced', async () => {
    await enterQuery('xyz');

    expect(accessibilityService.announce).toHaveBeenLastCalledWith('0 results found');
  });

  test('a toast is announced', async () => {
    await pressControl('한빛학교');

    await pressControl('Copy Phone');

    expect(accessibilityService.announce).toHaveBeenLastCalledWith('Copied');
  });

  test('Nearby opens as a list', async () => {
    await pressControl('Map');

    expect(listResultNames()).toEqual(['한빛학교']);
  });
});
