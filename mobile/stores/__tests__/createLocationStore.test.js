import { createFakeServices } from '../../test/createFakeServices.js';
import { deferNextCall } from '../../test/deferNextCall.js';
import { loadStores } from '../loadStores.js';

const SEOUL = { lat: 37.5665, lon: 126.978 };
const BUSAN = { lat: 35.1798, lon: 129.075 };
const TOKYO = { lat: 35.6762, lon: 139.6503 };

/** `getState()` returns the state of the location store together with the settings toggle. */
async function launchApp(deviceState, options) {
  const services = createFakeServices(options);
  services.locationService.setDeviceState({ position: SEOUL, ...deviceState });
  const { location, settings } = await loadStores(services);
  const getState = () => ({
    ...location.getState(),
    locationEnabled: settings.getState().locationEnabled,
  });
  return { ...services, getState };
}

async function launchWithLocation() {
  const app = await launchApp();
  await app.getState().enableLocation();
  jest.clearAllMocks();
  return app;
}

describe('enableLocation', () => {
  it.each([
    [{}, { status: 'ready', position: SEOUL, isApproximate: false, locationEnabled: true }],
    [{ isApproximate: true }, { status: 'ready', position: SEOUL, isApproximate: true }],
    [{ promptResult: 'denied' }, { status: 'denied', position: null, locationEnabled: false }],
    [{ hasServicesEnabled: false }, { status: 'servicesOff', locationEnabled: false }],
    [{ position: null }, { status: 'timeout', position: null, locationEnabled: true }],
    [{ position: TOKYO }, { status: 'outsideKorea', position: null, locationEnabled: true }],
  ])('with device state %j gives %j', async (deviceState, expectedState) => {
    const { getState } = await launchApp(deviceState);

    const status = await getState().enableLocation();

    expect(status).toBe(expectedState.status);
    expect(getState()).toMatchObject(expectedState);
  });

  it('reads no position after a denial', async () => {
    const { getState, locationService } = await launchApp({ promptResult: 'denied' });

    await getState().enableLocation();

    expect(locationService.getPosition).not.toHaveBeenCalled();
  });

  it('does not store the position', async () => {
    const { keyValueStorage } = await launchWithLocation();

    expect(JSON.stringify(keyValueStorage.items)).not.toMatch(/37\.56|126\.97/);
  });

  it('completes when the permission prompt causes a foreground refresh', async () => {
    const { getState, locationService } = await launchApp();
    const prompt = deferNextCall(locationService.requestPermission);
    const pendingStatus = getState().enableLocation();
    await prompt.whenCalled;

    getState().refreshPosition();
    prompt.resolve({ status: 'granted', isApproximate: false });

    expect(await pendingStatus).toBe('ready');
  });
});

describe('disableLocation', () => {
  it('clears the position and the toggle', async () => {
    const { getState } = await launchWithLocation();

    getState().disableLocation();

    expect(getState()).toMatchObject({ status: 'off', position: null, locationEnabled: false });
  });

  it.each([
    ['requestPermission', { status: 'granted', isApproximate: false }],
    ['getPosition', SEOUL],
  ])('discards the result of a pending %s', async (methodName, result) => {
    const { getState, locationService } = await launchApp();
    const call = deferNextCall(locationService[methodName]);
    const pendingStatus = getState().enableLocation();
    await call.whenCalled;

    getState().disableLocation();
    call.resolve(result);
    await pendingStatus;

    expect(getState()).toMatchObject({ status: 'off', position: null, locationEnabled: false });
  });
});

describe('requestLocationForNearby', () => {
  it('turns location on for a user who was never asked', async () => {
    const { getState } = await launchApp();

    await getState().requestLocationForNearby();

    expect(getState()).toMatchObject({ status: 'ready', locationEnabled: true });
  });

  it('leaves location off at a later launch once the user has turned it off', async () => {
    const firstApp = await launchWithLocation();
    firstApp.getState().disableLocation();
    const { getState } = await launchApp({}, { keyValueStorage: firstApp.keyValueStorage });

    await getState().requestLocationForNearby();

    expect(getState()).toMatchObject({ status: 'off', locationEnabled: false });
  });

  it('reads the position once the user has turned location on again', async () => {
    const { getState } = await launchApp();
    getState().disableLocation();
    await getState().enableLocation();

    expect(await getState().requestLocationForNearby()).toBe('ready');
  });

  it('does not prompt a user who granted an approximate permission', async () => {
    const app = await launchApp({ permissionStatus: 'granted', isApproximate: true });

    await app.getState().requestLocationForNearby();

    expect(app.locationService.requestPermission).not.toHaveBeenCalled();
  });
});

describe('refreshPosition', () => {
  it.each([
    [{ position: BUSAN }, { status: 'ready', position: BUSAN }],
    [{ position: null }, { status: 'timeout', position: SEOUL }],
    [{ permissionStatus: 'denied' }, { status: 'denied', position: null, locationEnabled: false }],
    [{ permissionStatus: 'undetermined' }, { status: 'off', locationEnabled: false }],
    [{ hasServicesEnabled: false }, { status: 'servicesOff', locationEnabled: true }],
  ])('after the device changes to %j gives %j', async (deviceState, expectedState) => {
    const { getState, locationService } = await launchWithLocation();
    locationService.setDeviceState(deviceState);

    await getState().refreshPosition();

    expect(getState()).toMatchObject(expectedState);
  });

  it('turns location on after a denied permission is granted in the system settings', async () => {
    const { getState, locationService } = await launchApp({ promptResult: 'denied' });
    await getState().enableLocation();
    locationService.setDeviceState({ permissionStatus: 'granted' });

    await getState().refreshPosition();

    expect(getState()).toMatchObject({ status: 'ready', locationEnabled: true });
  });

  it('keeps the last position while locating', async () => {
    const { getState } = await launchWithLocation();

    getState().refreshPosition();

    expect(getState()).toMatchObject({ status: 'locating', position: SEOUL });
  });

  it('keeps the identity of a position that moved 11 m', async () => {
    const { getState, locationService } = await launchWithLocation();
    const { position } = getState();
    locationService.setDeviceState({ position: { ...SEOUL, lat: SEOUL.lat + 0.0001 } });

    await getState().refreshPosition();

    expect(getState().position).toBe(position);
  });

  it('reads no position while location is off', async () => {
    const { getState, locationService } = await launchApp({ permissionStatus: 'granted' });

    await getState().refreshPosition();

    expect(locationService.getPosition).not.toHaveBeenCalled();
  });

  it('reads no position in the background', async () => {
    const { getState, locationService, appStateService } = await launchWithLocation();
    appStateService.setActive(false);

    await getState().refreshPosition();

    expect(locationService.getPosition).not.toHaveBeenCalled();
  });
});
