import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { formatDate, shiftDate, type PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useAnnouncement } from "@/ui/feedback";
import { centredText, fill } from "@/ui/Flex";
import { Text } from "@/ui/Text";

type Props = { date: PlainDate; onChange: (date: PlainDate) => void };

export function DayStepper({ date, onChange }: Props) {
  const { open, locked } = useForecastDates(useActivePort());
  useAnnouncement(formatDate(date, "long"));
  const [before, after] = [shiftDate(date, -1), shiftDate(date, 1)];
  const stepTo = (target: PlainDate) => ({
    size: 28,
    repeats: true,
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
        <IconButton
          icon="lock"
          label="Next day, locked. Upgrade to see it"
          onPress={() => router.navigate("/upgrade")}
        />
      ) : (
        <IconButton icon="forward" label="Next day" {...stepTo(after)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 0, padding: 4 },
});
