import { buildInstitution } from '@baeumgil/core/test';

import { createFakeServices } from '../../test/createFakeServices.js';
import { loadStores } from '../loadStores.js';

/** Adds a favorite for each of `ids` in order, and resolves to the store. */
async function loadFavorites(ids, services = createFakeServices()) {
  const { favorites } = await loadStores(services);
  ids.forEach((id) => favorites.getState().addFavorite(buildInstitution({ id })));
  return favorites;
}

const listIds = (store) => store.getState().favorites.map(({ institutionId }) => institutionId);
const listNotes = (store) => store.getState().favorites.map(({ note }) => note);

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-05-02T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('saves a snapshot of the institution', async () => {
  const store = await loadFavorites(['s-1']);

  expect(store.getState().favorites).toEqual([
    {
      institutionId: 's-1',
      kind: 'school',
      name: '한빛학교',
      addedAt: '2026-05-02T03:00:00.000Z',
      note: '',
    },
  ]);
});

it('lists the newest favorite first', async () => {
  const store = await loadFavorites(['s-1', 's-2']);

  expect(listIds(store)).toEqual(['s-2', 's-1']);
});

it('ignores an institution that is already saved', async () => {
  const store = await loadFavorites(['s-1', 's-2', 's-1']);

  expect(listIds(store)).toEqual(['s-2', 's-1']);
});

it('removes only the given favorite', async () => {
  const store = await loadFavorites(['s-1', 's-2']);

  store.getState().removeFavorite('s-1');

  expect(listIds(store)).toEqual(['s-2']);
});

it('sets the note of only the given favorite', async () => {
  const store = await loadFavorites(['s-1', 's-2']);

  store.getState().setFavoriteNote('s-1', '상담 예약');

  expect(listNotes(store)).toEqual(['', '상담 예약']);
});

it('keeps favorites and notes across launches', async () => {
  const services = createFakeServices();
  const store = await loadFavorites(['s-1'], services);
  store.getState().setFavoriteNote('s-1', '상담 예약');

  const { favorites } = await loadStores(
    createFakeServices({ keyValueStorage: services.keyValueStorage }),
  );

  expect(favorites.getState().favorites).toMatchObject([
    { institutionId: 's-1', note: '상담 예약' },
  ]);
});

describe('restoreFavorites', () => {
  it('reinserts several favorites at their former positions', async () => {
    const store = await loadFavorites(['s-1', 's-2', 's-3', 's-4']);
    const { removeFavorite, restoreFavorites } = store.getState();

    restoreFavorites([removeFavorite('s-1'), removeFavorite('s-3')]);

    expect(listIds(store)).toEqual(['s-4', 's-3', 's-2', 's-1']);
  });

  it('keeps the order when the clock was set back between additions', async () => {
    const store = await loadFavorites(['s-1']);
    const { addFavorite, removeFavorite, restoreFavorites } = store.getState();
    jest.setSystemTime(new Date('2025-01-01T00:00:00Z'));
    addFavorite(buildInstitution({ id: 's-2' }));

    restoreFavorites([removeFavorite('s-1')]);

    expect(listIds(store)).toEqual(['s-2', 's-1']);
  });

  it('gives one favorite with its note when the institution was added again', async () => {
    const store = await loadFavorites(['s-1']);
    const { addFavorite, removeFavorite, restoreFavorites, setFavoriteNote } = store.getState();
    setFavoriteNote('s-1', '상담 예약');
    const removedFavorite = removeFavorite('s-1');
    addFavorite(buildInstitution({ id: 's-1' }));

    restoreFavorites([removedFavorite]);

    expect(listNotes(store)).toEqual(['상담 예약']);
  });

  it('keeps a note that was written after the removal', async () => {
    const store = await loadFavorites(['s-1']);
    const { addFavorite, removeFavorite, restoreFavorites, setFavoriteNote } = store.getState();
    setFavoriteNote('s-1', '상담 예약');
    const removedFavorite = removeFavorite('s-1');
    addFavorite(buildInstitution({ id: 's-1' }));
    setFavoriteNote('s-1', '상담 완료');

    restoreFavorites([removedFavorite]);

    expect(listNotes(store)).toEqual(['상담 완료']);
  });
});
