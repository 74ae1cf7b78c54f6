import { useState } from 'react';
import {
  parseValidValue,
  type Measurement,
  type UnitSystem,
} from '../../utils/dressUp/measurements';

export interface MeasurementField {
  measurement: Measurement;
  unitSystem: UnitSystem;
  /** The typed value while it is valid, otherwise the last committed one. */
  value: number;
  text: string;
  /** True when `value` differs from the initial value, or the typed text is invalid. */
  isChanged: boolean;
  /** Set once invalid text has been committed. */
  errorMessage: string | null;
  setValue: (value: number) => void;
  setText: (text: string) => void;
  /** Formats valid text, or shows the error of invalid text. Returns whether it is valid. */
  commitText: () => boolean;
}

interface Draft {
  text: string;
  unitSystem: UnitSystem;
  isErrorVisible: boolean;
}

/** A value that is slid or typed. A change of `unitSystem` drops typed text that is invalid. */
export function useMeasurementField(
  measurement: Measurement,
  initialValue: number,
  unitSystem: UnitSystem,
): MeasurementField {
  const [committedValue, setCommittedValue] = useState(initialValue);
  const [draft, setDraft] = useState<Draft | null>(null);
  const typedValue = draft && parseValidValue(measurement, draft.text, draft.unitSystem);
  const value = typedValue ?? committedValue;
  const isInvalid = draft !== null && typedValue === null;
  const { label, rangeTexts, formatValue } = measurement;

  const setValue = (newValue: number): void => {
    setCommittedValue(newValue);
    setDraft(null);
  };
  if (draft && draft.unitSystem !== unitSystem) setValue(value);

  return {
    measurement,
    unitSystem,
    value,
    text: draft?.text ?? formatValue(value, unitSystem),
    isChanged: isInvalid || value !== initialValue,
    errorMessage: draft?.isErrorVisible
      ? `Enter a ${label.toLowerCase()} from ${rangeTexts[unitSystem]}.`
      : null,
    setValue,
    setText: (text) => setDraft({ text, unitSystem, isErrorVisible: false }),
    commitText() {
      if (isInvalid) setDraft({ ...draft, isErrorVisible: true });
      else setValue(value);
      return !isInvalid;
    },
  };
}
