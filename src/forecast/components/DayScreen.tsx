import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { LockedScreen } from "@/tier/components/LockedScreen";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
import { nameDayAndDate } from "@/time/plainDate";
import { MissingScreen } from "@/ui/MissingScreen";
import { DayInFull } from "./DayInFull";

export function DayScreen() {
  const { date: linkedDate } = useLocalSearchParams<{ date: string }>();
  const { today, open, locked } = useForecastDates(useActivePort());
  const [openedOn] = useState(today);
  // A day that ends while it is on screen gives way to the new today.
  const date = linkedDate >= openedOn && linkedDate < today ? today : linkedDate;

  if (open.includes(date)) return <DayInFull date={date} title={nameDayAndDate(date, today)} />;
  if (locked.includes(date)) {
    return (
      <LockedScreen
        title={nameDayAndDate(date, today)}
        message="Today and tomorrow are free. Pro shows all seven days."
      />
    );
  }
  return (
    <MissingScreen
      title="Not in the forecast"
      message="The forecast covers today and the six days after it."
    />
  );
}
