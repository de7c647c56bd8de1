import { createFakeServices } from '../../test/createFakeServices.js';
import { flushPromises } from '../../test/flushPromises.js';
import { loadStores } from '../loadStores.js';
import { startSync } from '../startSync.js';

const NEXT_DAY = new Date('2026-05-03T03:00:00Z');

async function launchApp({ locationEnabled = false, isActive = true } = {}) {
  const services = createFakeServices();
  services.appStateService.setActive(isActive);
  if (locationEnabled) services.locationService.setDeviceState({ permissionStatus: 'granted' });
  const stores = await loadStores(services);
  stores.settings.getState().updateSettings({ locationEnabled });
  const stopSync = startSync(stores, services);
  await flushPromises();
  return { ...services, ...stores, stopSync };
}

async function returnToForeground({ appStateService }) {
  appStateService.setActive(false);
  appStateService.setActive(true);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-05-02T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('at launch', () => {
  it('loads the dataset', async () => {
    const { dataset } = await launchApp();

    expect(dataset.getState().status).toBe('ready');
  });

  it('reads the position while location is on', async () => {
    const { location } = await launchApp({ locationEnabled: true });

    expect(location.getState().status).toBe('ready');
  });

  it('does not ask for the location permission', async () => {
    const { locationService } = await launchApp();

    expect(locationService.requestPermission).not.toHaveBeenCalled();
  });

  it('makes no version request in the background', async () => {
    const { apiClient } = await launchApp({ isActive: false });

    expect(apiClient.getDatasetVersion).not.toHaveBeenCalled();
  });
});

describe('on return to the foreground', () => {
  it('checks the version after 24 hours', async () => {
    const app = await launchApp();
    jest.setSystemTime(NEXT_DAY);

    await returnToForeground(app);

    expect(app.apiClient.getDatasetVersion).toHaveBeenCalledTimes(2);
  });

  it('does not check the version again within 24 hours', async () => {
    const app = await launchApp();

    await returnToForeground(app);

    expect(app.apiClient.getDatasetVersion).toHaveBeenCalledTimes(1);
  });

  it('refreshes the position while location is on', async () => {
    const app = await launchApp({ locationEnabled: true });
    app.locationService.setDeviceState({ position: { lat: 35.18, lon: 129.07 } });

    await returnToForeground(app);

    expect(app.location.getState().position).toEqual({ lat: 35.18, lon: 129.07 });
  });

  it('makes no request once stopped', async () => {
    const app = await launchApp();
    jest.setSystemTime(NEXT_DAY);
    app.stopSync();

    await returnToForeground(app);

    expect(app.apiClient.getDatasetVersion).toHaveBeenCalledTimes(1);
  });
});
