/** A phone at Seoul City Hall whose user has not been asked yet and will grant the permission. */
export function createFakeLocationService() {
  const deviceState = {
    hasServicesEnabled: true,
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    isApproximate: false,
    position: { lat: 37.5665, lon: 126.978 },
  };
  const getPermission = async () => ({
    status: deviceState.permissionStatus,
    isApproximate: deviceState.isApproximate,
  });

  return {
    hasServicesEnabled: jest.fn(async () => deviceState.hasServicesEnabled),
    getPermission: jest.fn(getPermission),
    requestPermission: jest.fn(() => {
      if (deviceState.permissionStatus === 'undetermined') {
        deviceState.permissionStatus = deviceState.promptResult;
      }
      return getPermission();
    }),
    getPosition: jest.fn(async () => {
      if (deviceState.position === null) throw new Error('The position request timed out.');
      return { ...deviceState.position };
    }),

    /** Changes fields of `deviceState`. A null `position` makes position requests time out. */
    setDeviceState(changedFields) {
      Object.assign(deviceState, changedFields);
    },
  };
}
