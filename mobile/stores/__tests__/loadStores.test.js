import { createFakeServices } from '../../test/createFakeServices.js';
import { loadStores } from '../loadStores.js';

it('gives concurrent callers with the same services the same stores', async () => {
  const services = createFakeServices();

  const [uiStores, taskStores] = await Promise.all([loadStores(services), loadStores(services)]);

  expect(taskStores).toBe(uiStores);
});

it('resolves when every storage read fails', async () => {
  const services = createFakeServices();
  services.keyValueStorage.getItem.mockRejectedValue(new Error('Database locked'));

  const { favorites } = await loadStores(services);

  expect(favorites.getState().favorites).toEqual([]);
});

it('uses neither the dataset file nor the network', async () => {
  const services = createFakeServices();

  await loadStores(services);

  expect(services.datasetFileStore.readText).not.toHaveBeenCalled();
  expect(services.apiClient.getDatasetVersion).not.toHaveBeenCalled();
});
