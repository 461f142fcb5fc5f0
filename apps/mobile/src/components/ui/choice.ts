export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that chooses one of several options. */
export interface Choice<Value, Item = Option<Value>> {
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}
