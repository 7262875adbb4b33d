const mockLoadedLibraries: string[] = [];

jest.mock('@kingstinct/react-native-healthkit', () => {
  mockLoadedLibraries.push('HealthKit');
  return {};
});
jest.mock('react-native-health-connect', () => {
  mockLoadedLibraries.push('Health Connect');
  return { SdkAvailabilityStatus: {} };
});

it.each([
  ['ios', 'HealthKit'],
  ['android', 'Health Connect'],
])('on %s loads only %s', (platform, expectedLibrary) => {
  mockLoadedLibraries.length = 0;
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = platform;

  jest.requireActual('@/adapters/health/createHealthSource').createHealthSource();

  expect(mockLoadedLibraries).toEqual([expectedLibrary]);
});
