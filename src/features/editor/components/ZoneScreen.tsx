import { Refusal } from "@/core/failures";
import { SearchScreen } from "@/features/search/SearchScreen";
import { searchZones } from "@/features/search/zoneSearch";
import { Placard } from "@/ui/Placard";
import { draftZone, FIXED_OFFSET } from "../draft";
import { useEditor } from "./EditorStack";

const NO_ZONE = { id: FIXED_OFFSET, title: FIXED_OFFSET, detail: "No summer time" };

function search(query: string) {
  const zones = searchZones(query).map(({ timeZone, city, place }) => ({
    id: timeZone,
    title: city,
    detail: `${place} · ${timeZone.replaceAll("_", " ")}`,
  }));
  const wantsNoZone = FIXED_OFFSET.toLowerCase().startsWith(query.trim().toLowerCase());
  return wantsNoZone ? [NO_ZONE, ...zones] : zones;
}

const renderEmpty = () => (
  <Placard
    icon="search"
    title="No time zone found"
    message="Try the country, or a large city on the same clock."
  />
);

export function ZoneScreen() {
  const { fill } = useEditor();

  function pick(id: string) {
    const clock = id === NO_ZONE.id ? { timeZone: null } : draftZone(id);
    if (!clock) throw new Refusal("This phone doesn't know that time zone. Pick a nearby one.");
    fill(clock);
  }

  return (
    <SearchScreen
      title="Time zone"
      fieldLabel="City or country"
      search={search}
      onPick={pick}
      renderEmpty={renderEmpty}
    />
  );
}
