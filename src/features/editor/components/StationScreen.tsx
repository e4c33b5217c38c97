import { useDeferredValue, useState } from "react";
import { PlaceResults } from "@/features/search/components/PlaceResults";
import { FIND_A_PLACE, SearchField } from "@/features/search/components/SearchField";
import { loadStation } from "@/features/stations/loadStation";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/Screen";
import { useAction } from "@/ui/useAction";
import { useEditor } from "./EditorStack";

export function StationScreen() {
  const { fillFromStation, open } = useEditor();
  const { run } = useAction();
  const [query, setQuery] = useState("");

  const pick = (stationId: string, nextStep?: "match") =>
    run(async () => {
      void fillFromStation((await loadStation(stationId))!);
      goBack();
      if (nextStep) open(nextStep);
    }, "Couldn't read the station");

  return (
    <Screen title="Find a station">
      <SearchField label={FIND_A_PLACE} query={query} onChange={setQuery} autoFocus />
      <PlaceResults
        query={useDeferredValue(query)}
        onPick={pick}
        onMatch={(stationId) => pick(stationId, "match")}
      />
    </Screen>
  );
}
