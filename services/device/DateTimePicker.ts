import type { ComponentType } from 'react';

import type { EpochMs } from '@/types/time';

export type DateTimePickerProps = {
  title: string;
  /** Any time on the selected UTC date. */
  value: EpochMs;
  maximum: EpochMs;
  /** Receives any time on the picked UTC date. */
  onPick(time: EpochMs): void;
  onDismiss(): void;
};

/** A modal date picker. It is shown for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
