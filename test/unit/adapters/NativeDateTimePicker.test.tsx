import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/adapters/NativeDateTimePicker';
import { DAY_THEME } from '@/constants/theme';
import { FormatterProvider } from '@/providers/FormatterContext';
import { ThemeProvider } from '@/providers/ThemeContext';
import type { Formatter } from '@/services/formatting/Formatter';
import { createI18n } from '@/services/localization/createI18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-05');
const i18n = createI18n('en');

function createPicker(onPick = jest.fn()) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={DAY_THEME}>
        <FormatterProvider value={{ locale: 'en-GB' } as Formatter}>
          <NativeDateTimePicker
            title="Date"
            value={0}
            maximum={2e12}
            onPick={onPick}
            onDismiss={() => {}}
          />
        </FormatterProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('on iOS, reports the selected date only when the pilot presses Done', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPick = jest.fn();
  render(createPicker(onPick));

  fireEvent(screen.getByTestId('ios-date-picker'), 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByText('Done'));

  expect(onPick.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
});

test('on Android, opens the system dialog once, in UTC', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(createPicker()).rerender(createPicker());

  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ timeZoneName: 'UTC' }],
  ]);
});

test('on Android, reports the picked date', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onPick = jest.fn();
  render(createPicker(onPick));

  jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange!({} as never, PICKED_DATE);

  expect(onPick).toHaveBeenCalledWith(PICKED_DATE.getTime());
});
