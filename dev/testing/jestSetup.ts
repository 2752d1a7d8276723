import 'react-native-gesture-handler/jestSetup';

import { getCalendars } from 'expo-localization';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false }]);
});

setUpTests();
// react-native-sortables passes hook dependencies, which Reanimated warns about and ignores.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
