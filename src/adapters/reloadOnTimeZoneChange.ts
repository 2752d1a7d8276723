import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** Hermes caches the time zone, so after travel `Date` is correct only in a new runtime. */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && getCalendars()[0].timeZone !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}
