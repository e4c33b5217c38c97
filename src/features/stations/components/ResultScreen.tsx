import { useLocalSearchParams } from "expo-router";
import { describeCredit, formatPosition } from "@/features/ports/portText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { useStation } from "../hooks/useStation";

/** The page of a station that a search found. */
export function ResultScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const station = useStation(id ?? null);

  return (
    <Screen title={station?.name ?? "Station"}>
      <ScrollBody>
        {station && (
          <CardList>
            <ListRow
              icon="place"
              title={formatPosition(station)}
              detail={describeCredit(station.stationId)}
            />
          </CardList>
        )}
      </ScrollBody>
    </Screen>
  );
}
