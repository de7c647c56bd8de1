import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp.jsx';
import { enterQuery, getControl, listResultNames, pressControl } from '../../test/userActions.js';

const INSTITUTIONS = [
  buildClass({ id: 'c-1', name: '가온초등학교' }),
  buildClass({ id: 'c-2', name: '나래중학교', category: 'middle', district: '노원구' }),
  buildClass({ id: 'c-3', name: '다솜초등학교', district: '노원구' }),
  buildClass({ id: 'c-4', name: '마루초등학교', disabilityAreas: ['hearing'] }),
  buildClass({ id: 'c-5', name: '바다초등학교', disabilityAreas: ['visual'] }),
  buildCenter({
    id: 'e-2',
    name: '북부특수교육지원센터',
    phone: '02-555-0199',
    servedDistricts: ['노원구'],
  }),
  buildInstitution({ id: 's-2', name: '새롬학교', disabilityAreas: [] }),
  buildCenter(),
  buildInstitution(),
];

let services;

beforeEach(async () => {
  services = await renderApp({ institutions: INSTITUTIONS });
});

test('the elementary classes of 노원구 are six taps from Home', async () => {
  await pressControl('Special Classes');
  await pressControl('Filters: All regions');
  await pressControl('Elementary', 'checkbox');
  await pressControl('Seoul', 'radio');
  await pressControl('노원구', 'radio');
  await pressControl('Show 1 result');

  expect(listResultNames()).toEqual(['다솜초등학교']);
});

test('a call to the center of 노원구 is five taps from Home', async () => {
  await pressControl('New to this?');
  await pressControl('Find my support centre');
  await pressControl('Seoul', 'radio');
  await pressControl('노원구', 'radio');
  await pressControl('Call 북부특수교육지원센터');

  expect(services.linkingService.openDialer).toHaveBeenCalledWith('025550199');
});

test('Reset removes the filters of the sheet', async () => {
  await pressControl('Special Classes');
  await pressControl('Filters: All regions');
  await pressControl('Middle school', 'checkbox');

  await pressControl('Reset');

  expect(getControl('Show 5 results')).toBeVisible();
});

test('classes with no published types follow the confirmed matches', async () => {
  await pressControl('Special Classes');

  await pressControl('Hearing', 'checkbox');

  expect(listResultNames()).toEqual(['마루초등학교', '가온초등학교', '나래중학교', '다솜초등학교']);
});

test('the list says that classes publish no disability types', async () => {
  await pressControl('Special Classes');

  await pressControl('Hearing', 'checkbox');

  expect(screen.getByText(/^These classes publish no disability types/)).toBeVisible();
});

test('the footer adds the schools that publish no disability area', async () => {
  await pressControl('Special Schools');
  await pressControl('Hearing', 'checkbox');

  await pressControl('Also show 1 school with no disability area listed');

  expect(listResultNames()).toEqual(['한빛학교', '새롬학교']);
});

describe('empty results', () => {
  beforeEach(() => pressControl('Special Schools'));

  test('offer to clear the filters that exclude every match', async () => {
    await enterQuery('새롬');
    await pressControl('Hearing', 'checkbox');

    await pressControl('Clear filters');

    expect(listResultNames()).toEqual(['새롬학교']);
  });

  test('offer the matches of another kind', async () => {
    await enterQuery('나래');

    await pressControl('See Special Classes');

    expect(listResultNames()).toEqual(['나래중학교']);
  });

  test('explain a disability type under which no school is listed', async () => {
    await pressControl('Autism', 'checkbox');

    expect(screen.getByText(/designated under five areas.*support centre advises/)).toBeVisible();
  });

  test('say so when nothing matches in any kind', async () => {
    await enterQuery('xyz');

    expect(screen.getByRole('heading', { name: 'No results' })).toBeVisible();
  });
});
