import failOnConsole from 'jest-fail-on-console';

failOnConsole();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => {
  jest.useRealTimers();
});
