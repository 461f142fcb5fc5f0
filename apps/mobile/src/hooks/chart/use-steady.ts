import { useShallow } from 'zustand/react/shallow';

/** The same object from one render to the next, for as long as its fields are the same. */
export function useSteady<Value>(value: Value): Value {
  return useShallow((given: Value) => given)(value);
}
