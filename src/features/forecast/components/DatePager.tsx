import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { IconButton } from "@/ui/Button";
import { useDates, useToday } from "@/ui/Clock";
import { useAnnouncement } from "@/ui/feedback";
import { centredText, Row, shrink } from "@/ui/Flex";
import { DatePicker } from "@/ui/form/DatePicker";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import { isTodaysPage, namePage, type DatePage } from "../paging";

const TEXT_SCALE = 1.2;

type Props = { page: DatePage; onChange: (date: PlainDate) => void };

/** Steps through days, weeks or months. For Pro, the date opens a picker. */
export function DatePager({ page, onChange }: Props) {
  const { isPro } = useSettings();
  const today = useToday(useActivePort());
  const name = namePage(page, today, useDates());
  const { card } = usePalette();
  const isAway = isPro && !isTodaysPage(page, today);
  const hasRoomForIcon = useFits(380) || !isAway;
  const [isPicking, setPicking] = useState(false);
  const [openedOn] = useState(page);
  useAnnouncement(page === openedOn ? undefined : name);

  const stepTo = (date: PlainDate | undefined) => ({
    size: 28,
    repeats: true,
    disabled: date === undefined,
    onPress: () => date && onChange(date),
  });
  const title = (
    <Text
      variant="strong"
      tone={isPro ? "water" : "text"}
      maxScale={TEXT_SCALE}
      style={[shrink, centredText]}
    >
      {name}
    </Text>
  );

  return (
    <Row gap={0}>
      <IconButton icon="back" label={`Previous ${page.extent}`} {...stepTo(page.before)} />
      <Row fill style={styles.middle}>
        {isPro ? (
          <Tappable
            label={`Pick a date, ${name}`}
            onPress={() => setPicking(true)}
            style={styles.date}
          >
            {hasRoomForIcon && <Icon name="calendar" size={20} />}
            {title}
          </Tappable>
        ) : (
          title
        )}
        {isAway && (
          <Tappable
            label="Go to today"
            onPress={() => onChange(today)}
            style={[styles.today, { backgroundColor: card }]}
          >
            <Text variant="label" tone="water" maxScale={TEXT_SCALE}>
              Today
            </Text>
          </Tappable>
        )}
      </Row>
      {isPro || page.after ? (
        <IconButton icon="forward" label={`Next ${page.extent}`} {...stepTo(page.after)} />
      ) : (
        <IconButton
          icon="lock"
          label={`Next ${page.extent}, locked. Upgrade to see it`}
          onPress={() => router.navigate("/upgrade")}
        />
      )}
      {isPicking && (
        <DatePicker
          selected={page.open[0]!}
          today={today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center" },
  date: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 6 },
  today: { paddingHorizontal: 12, borderRadius: RADIUS.pill },
});
