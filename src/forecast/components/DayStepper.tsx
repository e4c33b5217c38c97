import { StyleSheet } from "react-native";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { openUpgrade } from "@/tier/links";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
import { formatDate, shiftDate, type PlainDate } from "@/time/plainDate";
import { Card } from "@/ui/Card";
import { centredText, fill } from "@/ui/Flex";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

type Props = { date: PlainDate; onChange: (date: PlainDate) => void };

export function DayStepper({ date, onChange }: Props) {
  const { open, locked } = useForecastDates(useActivePort());
  useAnnouncement(formatDate(date, "long"));
  const [before, after] = [shiftDate(date, -1), shiftDate(date, 1)];
  const stepTo = (target: PlainDate) => ({
    size: 28,
    disabled: !open.includes(target),
    onPress: () => onChange(target),
  });

  return (
    <Card style={styles.stepper}>
      <IconButton icon="back" label="Previous day" {...stepTo(before)} />
      <Text variant="heading" maxScale={1.5} style={[fill, centredText]}>
        {formatDate(date, "short")}
      </Text>
      {locked.includes(after) ? (
        <IconButton icon="lock" label="Next day, locked. Upgrade to see it" onPress={openUpgrade} />
      ) : (
        <IconButton icon="forward" label="Next day" {...stepTo(after)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 0, padding: 4 },
});
