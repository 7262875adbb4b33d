export type Option<Value> = { value: Value; label: string };

/** The props of every control that offers a single choice. */
export type ChoiceProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Each option gets `<testID>-<value>`. */
  testID?: string;
};
