import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp.jsx';
import { getControl, openDetails, openTab, pressControl } from '../../test/userActions.js';

async function renderSchoolDetails(overrides) {
  const services = await renderApp({ institutions: [buildCenter(), buildInstitution(overrides)] });
  await openDetails('Special Schools', '한빛학교');
  return services;
}

test.each([
  'Disability areas, Hearing, as of 2020',
  'Address, 서울특별시 종로구 배움로 12',
  'Phone, 02-555-0101',
  'Fax, 02-555-0102',
  'Homepage, hanbit.example',
])('a school shows the field "%s"', async (label) => {
  await renderSchoolDetails({ statisticsYear: 2020 });

  expect(screen.getByLabelText(label)).toBeVisible();
});

test.each([
  [{ category: 'middle' }, 'Category, Middle school'],
  [{ category: '각종학교' }, 'Category, 각종학교'],
  [{ specialClassCount: 2, statisticsYear: 2022 }, 'Special classes, 2, as of 2022'],
  [
    { specialClassStudentCount: 0, statisticsYear: 2022 },
    'Pupils, 0 in special classes, as of 2022',
  ],
])('a class with %j shows the field "%s"', async (overrides, label) => {
  await renderApp({ institutions: [buildClass(overrides)] });

  await openDetails('Special Classes', '가온초등학교');

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('a missing value shows a dash and is read as "no information"', async () => {
  await renderSchoolDetails({ fax: null });

  expect(screen.getByLabelText('Fax, no information')).toHaveTextContent('Fax—');
});

test.each([
  ['Homepage', { homepage: null }],
  ['Homepage', { homepage: 'javascript:alert(1)' }],
  ['Map', { lat: null, lon: null }],
])('%s is disabled for %j', async (action, overrides) => {
  await renderSchoolDetails(overrides);

  expect(getControl(action)).toBeDisabled();
});

test('Homepage opens the browser', async () => {
  const { linkingService } = await renderSchoolDetails();

  await pressControl('Homepage');

  expect(linkingService.openWebPage).toHaveBeenCalledWith('https://hanbit.example');
});

test('a device without a dialer shows "Calling not available"', async () => {
  const { linkingService } = await renderSchoolDetails();
  linkingService.openDialer.mockResolvedValue(false);

  await pressControl('Call');

  expect(screen.getByText('Calling not available')).toBeVisible();
});

test('a failed share shows a message', async () => {
  const { shareService } = await renderSchoolDetails();
  shareService.shareText.mockRejectedValue(new Error('No activity found.'));

  await pressControl('Share');

  expect(screen.getByText('Sharing failed. Please try again.')).toBeVisible();
});

test('copying the homepage copies the whole URL', async () => {
  const { clipboardService } = await renderSchoolDetails();

  await pressControl('Copy Homepage');

  expect(clipboardService.copyText).toHaveBeenCalledWith('https://hanbit.example');
});

test('Map shows a single pin', async () => {
  await renderSchoolDetails();

  await pressControl('Map');

  expect(screen.getByTestId('map').props.markers).toMatchObject([
    { label: '한빛학교', lat: 37.57, lon: 126.98 },
  ]);
});

test('a school links to the center of its district', async () => {
  await renderSchoolDetails();

  await pressControl('중부특수교육지원센터');

  expect(screen.getByLabelText('Serves, 종로구')).toBeVisible();
});

test('the Favourite action saves the institution', async () => {
  await renderSchoolDetails();

  await pressControl('Favourite', 'checkbox');
  await openTab('Favourites');

  expect(getControl('한빛학교')).toBeVisible();
});
