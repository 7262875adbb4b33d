import type { ComponentType } from 'react';

export type DateTimePicker = ComponentType<Record<string, never>>;
