import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { DateTimePickerProps } from '@/services/device/DateTimePicker';

/** Uses the imperative API: the library's component reopens its dialog on every render. */
function AndroidPicker({ value, maximum, onPick, onDismiss }: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date(value),
      maximumDate: new Date(maximum),
      onValueChange: (_event, date) => onPick(date.getTime()),
      onDismiss,
    })
  );
  useEffect(() => {
    openPicker();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The iOS calendar is a plain view, and reports a change of month as a new value too. */
function IosPicker({
  title,
  value,
  maximum,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isNight, colors } = useTheme();
  const { locale } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(new Date(value));
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <RNDateTimePicker
        mode="date"
        display="inline"
        timeZoneName="UTC"
        locale={locale}
        themeVariant={isNight ? 'dark' : 'light'}
        accentColor={colors.accent}
        value={selectedDate}
        maximumDate={new Date(maximum)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
        testID="ios-date-picker"
      />
      <Button label={t('common.done')} onPress={() => onPick(selectedDate.getTime())} />
    </Dialog>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
