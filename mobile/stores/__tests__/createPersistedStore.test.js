import { z } from 'zod';

import { createFakeKeyValueStorage } from '../../test/fakes/createFakeKeyValueStorage.js';
import { createPersistedStore } from '../createPersistedStore.js';
import { createStorageStatusStore } from '../createStorageStatusStore.js';

const STORED_TEXT = '{"state":{"count":7},"version":1}';

async function loadCounter(keyValueStorage) {
  const storageStatus = createStorageStatusStore();
  const counter = await createPersistedStore(
    { services: { keyValueStorage }, storageStatus },
    {
      key: 'counter',
      schema: z.object({ count: z.number().default(0) }),
      createActions: (set) => ({ isEditing: false, setCount: (count) => set({ count }) }),
    },
  );
  return { counter, storageStatus };
}

it('writes nothing during hydration', async () => {
  const storage = createFakeKeyValueStorage({ counter: STORED_TEXT });

  await loadCounter(storage);

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('writes only the fields of the schema, with the format version', async () => {
  const storage = createFakeKeyValueStorage();
  const { counter } = await loadCounter(storage);

  await counter.getState().setCount(7);

  expect(storage.items).toEqual({ counter: STORED_TEXT });
});

describe.each([
  ['truncated JSON', '{"state":{"cou'],
  ['an empty string', ''],
  ['a field of the wrong type', '{"state":{"count":"7"},"version":1}'],
  ['a newer format version', '{"state":{"count":7},"version":2}'],
])('when the stored value is %s', (_description, text) => {
  it('starts with the default state', async () => {
    const { counter } = await loadCounter(createFakeKeyValueStorage({ counter: text }));

    expect(counter.getState().count).toBe(0);
  });

  it('reports the key', async () => {
    const { storageStatus } = await loadCounter(createFakeKeyValueStorage({ counter: text }));

    expect(storageStatus.getState().unreadableKeys).toEqual(['counter']);
  });

  it('keeps the value in a backup after the next write', async () => {
    const storage = createFakeKeyValueStorage({ counter: text });
    const { counter } = await loadCounter(storage);

    await counter.getState().setCount(7);

    expect(storage.items).toEqual({ counter: STORED_TEXT, 'counter.backup.1': text });
  });
});

it('keeps an earlier backup of a different value', async () => {
  const storage = createFakeKeyValueStorage({ counter: 'second', 'counter.backup.1': 'first' });

  await loadCounter(storage);

  expect(storage.items).toMatchObject({
    'counter.backup.1': 'first',
    'counter.backup.2': 'second',
  });
});

it('backs up a value once across launches', async () => {
  const storage = createFakeKeyValueStorage({ counter: 'corrupt' });

  await loadCounter(storage);
  await loadCounter(storage);

  expect(Object.keys(storage.items)).toEqual(['counter', 'counter.backup.1']);
});

it('never overwrites a value whose backup failed', async () => {
  const storage = createFakeKeyValueStorage({ counter: 'corrupt' });
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  const { counter } = await loadCounter(storage);

  await expect(counter.getState().setCount(1)).rejects.toThrow('"counter" is read-only');

  expect(storage.items).toEqual({ counter: 'corrupt' });
});

describe('after a read error', () => {
  async function loadCounterWithReadError() {
    const storage = createFakeKeyValueStorage({ counter: STORED_TEXT });
    storage.getItem.mockRejectedValueOnce(new Error('Database locked'));
    return { storage, ...(await loadCounter(storage)) };
  }

  it('reports the key', async () => {
    const { storageStatus } = await loadCounterWithReadError();

    expect(storageStatus.getState().unreadableKeys).toEqual(['counter']);
  });

  it('never overwrites the stored value', async () => {
    const { storage, counter } = await loadCounterWithReadError();

    await expect(counter.getState().setCount(1)).rejects.toThrow('"counter" is read-only');

    expect(storage.items).toEqual({ counter: STORED_TEXT });
  });
});

describe('after a write error', () => {
  async function failWrite() {
    const storage = createFakeKeyValueStorage();
    const stores = await loadCounter(storage);
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    const [writeResult] = await Promise.allSettled([stores.counter.getState().setCount(7)]);
    return { ...stores, writeResult };
  }

  it('rejects the promise of the write', async () => {
    const { writeResult } = await failWrite();

    expect(writeResult).toEqual({ status: 'rejected', reason: new Error('Disk full') });
  });

  it('counts the error', async () => {
    const { storageStatus } = await failWrite();

    expect(storageStatus.getState().writeErrorCount).toBe(1);
  });

  it('keeps the change in memory', async () => {
    const { counter } = await failWrite();

    expect(counter.getState().count).toBe(7);
  });
});
