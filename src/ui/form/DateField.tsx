import { useState } from "react";
import type { PlainDate } from "@/core/time/plainDate";
import { IconButton } from "../Button";
import { useDates } from "../Clock";
import { DatePicker } from "./DatePicker";
import { ButtonField, type FieldProps } from "./Field";

type Props = FieldProps & {
  value: PlainDate | null;
  today: PlainDate;
  onChange: (date: PlainDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
};

export function DateField({ value, today, onChange, onClear, ...field }: Props) {
  const dates = useDates();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <ButtonField
        {...field}
        text={value === null ? "No date" : dates.withYear(value)}
        icon="calendar"
        onPress={() => setOpen(true)}
        beside={
          onClear &&
          value !== null && <IconButton icon="close" label="Remove the date" onPress={onClear} />
        }
      />
      {isOpen && (
        <DatePicker
          selected={value}
          today={today}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
