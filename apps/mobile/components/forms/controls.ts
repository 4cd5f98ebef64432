import type { ReactNode, RefCallback } from 'react';

// What the phone and web versions of each control have in common.

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface PickerControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface DateControlProps {
  label: string;
  mode: 'date' | 'time';
  /** "2024-03-01" or "09:30", and "" while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  earliest?: string;
  latest?: string;
  invalid: boolean;
  beside: ReactNode;
  /** Lets the form bring an invalid field into view, where the platform can. */
  focusRef: RefCallback<unknown>;
}

export const optionsOf = <const Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));
