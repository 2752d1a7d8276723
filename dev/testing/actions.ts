// User actions for component tests. Each finds its control by role and accessible name.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { type LocalTime, toReferenceTimestamp } from '@/domain/times';

import { advanceTime } from './device';

type Name = string | RegExp;

const FRAME_DURATION_MS = 20;

export async function pressButton(name: Name) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

export async function pressCheckbox(name: Name) {
  await fireEvent.press(screen.getByRole('checkbox', { name }));
  await advanceTime(FRAME_DURATION_MS);
}

export async function pressTab(name: Name) {
  await fireEvent.press(screen.getByRole(/^(tab|button)$/, { name }));
}

/** Delivers two taps before React renders the result of the first. */
export async function doubleTapButton(name: Name) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(async () => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the time picker behind the button `name` and confirms `time` in it. */
export async function pickTime(name: Name, time: LocalTime) {
  const timestamp = toReferenceTimestamp(time);
  const event = { nativeEvent: { timestamp: timestamp.getTime(), utcOffset: 0 } };
  await pressButton(name);
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange(event, timestamp));
  } else {
    await fireEvent(screen.getByTestId('time-spinner'), 'valueChange', event, timestamp);
    await pressButton('Done');
  }
}
