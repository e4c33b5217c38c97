import { formatWhole } from "@/core/text/numbers";
import { formatPosition } from "@/features/ports/portText";
import { SearchScreen } from "@/features/search/SearchScreen";
import { useAttempt } from "@/services/useStored";
import { Loaded } from "@/ui/Loaded";
import { Placard } from "@/ui/Placard";
import { draftOf } from "../draft";
import { useEditor } from "./EditorStack";

// Thousands of stations, which no other screen should pay to load.
const loadCatalogue = () => import("@/features/stations/catalogue");

export function StationScreen() {
  const { fill } = useEditor();
  const loading = useAttempt(loadCatalogue);
  const catalogue = loading.status === "ready" ? loading.data : undefined;

  const search = (query: string) =>
    (catalogue?.searchStations(query) ?? []).map((match) => ({
      id: match.stationId,
      title: match.name,
      detail: `${match.place}\n${formatPosition(match)} · ${match.datum}`,
    }));

  function pick(stationId: string) {
    const station = catalogue?.stationById(stationId);
    if (station) fill({ ...draftOf(station), station });
  }

  const renderEmpty = (query: string) => (
    <Loaded what="the stations" from={loading}>
      {({ STATION_COUNT }) => (
        <Placard
          icon="search"
          title={query ? "No station found" : `${formatWhole(STATION_COUNT)} stations`}
          message="If your harbour isn't here, pick the nearest station and then match it to your tide table."
        />
      )}
    </Loaded>
  );

  return (
    <SearchScreen
      title="Find a station"
      fieldLabel="Name, region or country"
      search={search}
      onPick={pick}
      renderEmpty={renderEmpty}
    />
  );
}
