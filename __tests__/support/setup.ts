import { format } from 'node:util';

import * as fc from 'fast-check';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.requireActual('react-native-reanimated').setUpTests();

fc.configureGlobal({ seed: 20270110 });

// React retries a render that throws and only logs it, so a logged error has to fail the test.
let loggedErrors = [];

beforeEach(() => {
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => loggedErrors.push(format(...values)));
});

afterEach(() => {
  if (loggedErrors.length > 0)
    throw new Error(`console.error was called:\n${loggedErrors.join('\n')}`);
});
