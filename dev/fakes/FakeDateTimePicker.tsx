import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { DateTimePickerProps } from '@/services/device/DateTimePicker';
import moment from 'moment';
import { type ReactElement, useState } from 'react';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Takes a typed date in place of the phone's calendar. */
export function FakeDateTimePicker({
  title,
  value,
  maximum,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(moment.utc(value).format(DATE_FORMAT));
  const date = moment.utc(text, DATE_FORMAT, true);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <TextField
        label={DATE_FORMAT}
        value={text}
        onChangeText={setText}
        testID="date-picker-text"
      />
      <Button
        label="OK"
        isDisabled={!date.isValid() || date.isAfter(maximum)}
        onPress={() => onPick(date.valueOf())}
        testID="date-picker-confirm"
      />
    </Dialog>
  );
}
