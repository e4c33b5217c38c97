import { StyleSheet, View } from "react-native";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { hasAlmostNoTide, hasRoughTimes, type StationQuality } from "@/features/stations/station";
import { CARD_PADDING } from "@/ui/Card";
import { Column } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import type { Found } from "../place";
import { describeCourse, describeWhere, isCloseBy } from "../placeText";

type Props = Found & { quality: StationQuality | undefined; onPress: () => void };

/** A station, or a town or an area that leads to some. */
export function ResultRow({ place, alias, course, quality, onPress }: Props) {
  const { unit } = useSettings();
  const hasRoomForBadge = useFits(220);
  const where = course ? describeCourse(course, unit) : describeWhere(place) || "Country";
  const also = alias && `Also: ${alias}`;
  const caution = quality && cautionFor(quality);
  const lead = place.kind !== "station" && "show its stations";

  return (
    <Tappable
      testID="result"
      label={[place.name, where, caution, also, lead].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      {hasRoomForBadge && <Badge place={place} course={course} />}
      <Column fill>
        <Text variant="strong">{place.name}</Text>
        <Text variant="detail" tone="quiet">
          {where}
          {caution && " · "}
          {caution && (
            <Text variant="detail" tone="low">
              {caution}
            </Text>
          )}
          {also && `\n${also}`}
        </Text>
      </Column>
      <Icon name="forward" size={20} tone="quiet" />
    </Tappable>
  );
}

function cautionFor(quality: StationQuality): string | undefined {
  if (hasAlmostNoTide(quality)) return "almost no tide";
  return hasRoughTimes(quality) ? "rough times" : undefined;
}

const ICONS = { station: "level", town: "place", area: "globe" } as const;

/** An arrow along the course, with north up, or else what kind of place this is. */
function Badge({ place, course }: Found) {
  const { skyDay, page } = usePalette();
  const isStation = place.kind === "station";
  const points = course && !isCloseBy(course);
  const look = {
    backgroundColor: isStation ? skyDay : page,
    transform: [{ rotate: `${points ? Math.round(course.bearingDeg) : 0}deg` }],
  };

  return (
    <View style={[styles.badge, look]}>
      <Icon
        name={points ? "rising" : ICONS[place.kind]}
        size={20}
        tone={isStation ? "water" : "quiet"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: CARD_PADDING },
  badge: { padding: 9, borderRadius: RADIUS.pill },
});
