import { resumeApp, spyOnAppState } from '@dev/testing/device';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.useFakeTimers();

test.each([
  [0, 'Europe/Berlin'],
  [1, 'Asia/Tokyo'],
])(
  'reloads %i times after a launch in Europe/Berlin and a resume in %s',
  async (count, timeZone) => {
    spyOnAppState();
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    reloadOnTimeZoneChange();
    getCalendars.mockReturnValue([{ timeZone }]);

    await resumeApp();

    expect(reloadAppAsync).toHaveBeenCalledTimes(count);
  },
);
