import { buildInstitution } from '@baeumgil/core/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices.js';
import {
  advanceTime,
  relaunchApp,
  renderApp,
  renderAppWithServices,
} from '../../test/renderApp.jsx';
import { enterQuery, listResultNames, pressControl, queryControl } from '../../test/userActions.js';

function buildNumberedSchools(count) {
  return Array.from({ length: count }, (_, index) =>
    buildInstitution({ id: `s-${index}`, name: `한빛${index}학교` }),
  );
}

const getResultList = () => screen.getByTestId('search-results');

describe('query', () => {
  const institutions = [buildInstitution({ id: 's-2', name: '누리학교' }), buildInstitution()];

  beforeEach(async () => {
    await renderApp({ institutions });
    await pressControl('Special Schools');
  });

  test('does not apply before 300 ms have passed', async () => {
    fireEvent.changeText(screen.getByRole('searchbox'), '한빛');
    await advanceTime(299);

    expect(listResultNames()).toEqual(['누리학교', '한빛학교']);
  });

  test('is removed by the clear button', async () => {
    await enterQuery('한빛');

    await pressControl('Clear search');

    expect(listResultNames()).toEqual(['누리학교', '한빛학교']);
  });

  test('is highlighted in the matching name', async () => {
    await enterQuery('한빛');

    expect(screen.getByText('한빛')).toHaveStyle({ color: '#912238' });
  });

  test.each([
    ['종로', 'Matches by area'],
    ['한빗학교', 'Similar names'],
  ])('%s lists its matches under "%s"', async (query, heading) => {
    await enterQuery(query);

    expect(screen.getByRole('heading', { name: heading })).toBeVisible();
  });
});

describe('paging', () => {
  beforeEach(async () => {
    await renderApp({ institutions: buildNumberedSchools(120) });
    await pressControl('Special Schools');
  });

  test('the unfiltered list adds 50 rows at its end', () => {
    fireEvent(getResultList(), 'endReached');

    expect(getResultList().props.data).toHaveLength(100);
  });

  test('a filtered list stays at 50 rows at its end', async () => {
    await enterQuery('한빛');

    fireEvent(getResultList(), 'endReached');

    expect(getResultList().props.data).toHaveLength(50);
  });

  test('"Show more" adds 50 rows to a filtered list', async () => {
    await enterQuery('한빛');

    await pressControl('Show more (50 of 120)');

    expect(getResultList().props.data).toHaveLength(100);
  });
});

describe('hosted search', () => {
  const hostedSchool = buildInstitution({ id: 's-9', name: '한빛새학교' });
  let apiClient;

  beforeEach(async () => {
    ({ apiClient } = await renderApp());
    await pressControl('Special Schools');
  });

  test('sends the kind and query but not the disability types', async () => {
    await pressControl('Hearing', 'checkbox');

    await enterQuery('한빛');

    expect(apiClient.searchInstitutions.mock.calls).toEqual([
      [{ kind: 'school', query: '한빛', signal: expect.anything() }],
    ]);
  });

  test.each([
    ['replaces the local matches with a complete reply', 1, ['한빛새학교']],
    ['keeps the local matches after a partial reply', 300, ['한빛학교']],
  ])('%s', async (_title, totalCount, expectedNames) => {
    apiClient.searchInstitutions.mockResolvedValue({
      version: '2026-05-01',
      totalCount,
      institutions: [hostedSchool],
    });

    await enterQuery('한빛');

    expect(listResultNames()).toEqual(expectedNames);
  });

  test('ignores the late reply to an earlier query', async () => {
    let resolveReply;
    apiClient.searchInstitutions.mockReturnValueOnce(
      new Promise((resolve) => (resolveReply = resolve)),
    );
    await enterQuery('한빛새');
    await enterQuery('한빛학');

    await act(async () =>
      resolveReply({ version: '2026-05-01', totalCount: 1, institutions: [hostedSchool] }),
    );

    expect(listResultNames()).toEqual(['한빛학교']);
  });

  test('refreshes the dataset when the reply has another version', async () => {
    apiClient.publishDataset({ version: '2026-06-01', institutions: [hostedSchool] });

    await enterQuery('한빛');
    await enterQuery('');

    expect(listResultNames()).toEqual(['한빛새학교']);
  });

  test('falls back to the local matches and says so when offline', async () => {
    apiClient.setOnline(false);

    await enterQuery('한빛');

    expect(screen.getByText('1 result · By name · Offline')).toBeVisible();
  });
});

test('shows skeleton rows while the first download runs', async () => {
  const services = createFakeServices();
  services.apiClient.downloadDataset.mockReturnValue(new Promise(() => {}));
  await renderAppWithServices(services);

  await pressControl('Special Schools');

  expect(screen.getByRole('progressbar', { name: 'Loading institution data' })).toBeVisible();
});

test('offers no map while the first download runs', async () => {
  const services = createFakeServices();
  services.apiClient.downloadDataset.mockReturnValue(new Promise(() => {}));
  await renderAppWithServices(services);

  await pressControl('Special Schools');

  expect(queryControl('Map')).toBeNull();
});

test('searches the cached dataset after an offline relaunch', async () => {
  await relaunchApp(await renderApp(), { isOnline: false });

  await pressControl('Special Schools');
  await enterQuery('ㅎㅂ');

  expect(listResultNames()).toEqual(['한빛학교']);
});
