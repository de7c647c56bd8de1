/** The same limits, in milliseconds, as on the phone. */
const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 60_000 };

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { status: state === 'prompt' ? 'undetermined' : state, isApproximate: false };
}

async function getPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS);
  });
  return { lat: coords.latitude, lon: coords.longitude };
}

/** A browser prompts only as part of a position request. */
async function requestPermission() {
  const isDenied = await getPosition().then(
    () => false,
    (error) => error.code === GeolocationPositionError.PERMISSION_DENIED,
  );
  return { status: isDenied ? 'denied' : 'granted', isApproximate: false };
}

export const browserLocationService = {
  hasServicesEnabled: async () => true,
  getPermission,
  requestPermission,
  getPosition,
};
