import { useState } from "react";
import { formatDate, type PlainDate } from "@/core/time/plainDate";
import { Button } from "../Button";
import { Dialog } from "../overlays/Dialog";
import { ButtonField, type FieldProps } from "./Field";
import { MonthGrid } from "./MonthGrid";

type Props = FieldProps & {
  value: PlainDate | null;
  today: PlainDate;
  onChange: (date: PlainDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
};

export function DateField({ value, today, onChange, onClear, ...field }: Props) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <ButtonField
        {...field}
        text={value === null ? "No date" : formatDate(value, "withYear")}
        icon="calendar"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog isWide title="Pick a date" onClose={close}>
          <MonthGrid
            selected={value}
            today={today}
            onPick={(date) => {
              onChange(date);
              close();
            }}
          />
          {onClear && value !== null && (
            <Button
              kind="secondary"
              label="Remove the date"
              onPress={() => {
                onClear();
                close();
              }}
            />
          )}
          <Button kind="secondary" label="Cancel" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
