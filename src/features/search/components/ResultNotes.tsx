import { StyleSheet } from "react-native";
import { countOf, formatWhole } from "@/core/text/numbers";
import { formatPosition } from "@/features/ports/portText";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Banner } from "@/ui/Banner";
import { useAnnouncement } from "@/ui/feedback";
import { Column } from "@/ui/Flex";
import { Placard } from "@/ui/Placard";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { Opened, Shortlist } from "../place";
import { describeWhere, formatDistance } from "../placeText";

/** From here to 100 km, a station is typically 25 minutes from a place's own tide table. */
const FAR_OFF_KM = 20;

const NOT_AS_TYPED = "No exact match";

export function OpenedHeading({ place, total, isGuess }: Opened & { isGuess: boolean }) {
  const isArea = place.kind === "area";
  const name = place.kind === "position" ? formatPosition(place) : place.name;
  const title = isArea ? name : `Near ${name}`;
  const details = [
    isGuess && NOT_AS_TYPED,
    place.kind !== "position" && describeWhere(place),
    isArea && countOf(total, "station"),
  ];
  useAnnouncement(title);

  return <Section title={title} detail={details.filter(Boolean).join(" · ") || undefined} />;
}

export function OthersHeading({ isGuess, isFirst }: { isGuess: boolean; isFirst: boolean }) {
  if (!isFirst) return <Section title="Other matches" />;
  return <Section title="Stations and places" detail={isGuess ? NOT_AS_TYPED : undefined} />;
}

type AdviceProps = Shortlist & { onMatch: (stationId: string) => void };

/** What follows a list: how to choose among nearby stations, or that the list was cut short. */
export function ListAdvice({ rows, total, onMatch }: AdviceProps) {
  const { unit } = useSettings();
  const { place, course } = rows[0] ?? {};

  if (place?.kind !== "station" || !course) {
    const advice = `Showing ${rows.length} of ${formatWhole(total)}. Type more to narrow it down.`;
    return total > rows.length && <Note text={advice} />;
  }
  return (
    <Column gap={8}>
      {course.km > FAR_OFF_KM && (
        <Banner
          icon="match"
          lead={`The nearest is ${formatDistance(course.km, unit)} away.`}
          message="Your tide may differ. Match it to your local tide table."
          onPress={() => onMatch(place.stationId)}
        />
      )}
      <Note text="Pick one on the same stretch of water. Tides change round a headland and up a river." />
    </Column>
  );
}

export function NothingFound() {
  const title = "No place found";
  useAnnouncement(title);

  return (
    <Placard
      icon="search"
      title={title}
      message="Try the nearest town on the coast, a county, or a latitude and longitude such as 50.72N&nbsp;2.93W."
    />
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="detail" tone="quiet" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });
