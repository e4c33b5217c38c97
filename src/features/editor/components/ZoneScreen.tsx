import { useLocales } from "expo-localization";
import { useDeferredValue, useState } from "react";
import { formatOffset } from "@/core/time/clockText";
import { SearchField } from "@/features/search/components/SearchField";
import { loadFinder, type Finder } from "@/features/search/loadFinder";
import { describeOffsets, parseOffset } from "@/features/search/offsetText";
import type { ZoneMatch } from "@/features/search/zoneSearch";
import { useAttempt } from "@/services/useStored";
import { CardFlatList } from "@/ui/CardFlatList";
import { useNow } from "@/ui/Clock";
import { useFormExit } from "@/ui/form/useFormExit";
import { ListRow } from "@/ui/ListRow";
import { Loaded } from "@/ui/Loaded";
import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { draftZone, FIXED_OFFSET, type Draft } from "../draft";
import { useEditor } from "./EditorStack";

export function ZoneScreen() {
  const loading = useAttempt(loadFinder);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());

  return (
    <Screen title="Time zone">
      <SearchField label="Town, country or time zone" query={typed} onChange={setTyped} autoFocus />
      <Loaded what="the time zones" from={loading}>
        {(finder) => <ZoneList finder={finder} query={query} />}
      </Loaded>
    </Screen>
  );
}

function ZoneList({ finder, query }: { finder: Finder; query: string }) {
  const { fill } = useEditor();
  const { finish } = useFormExit(false);
  const [{ regionCode }] = useLocales();
  const year = new Date(useNow()).getUTCFullYear();
  const pick = (clock: Partial<Draft>) => finish(() => fill(clock));

  const typedOffset = parseOffset(query);
  const offersNoZone =
    typedOffset !== undefined || FIXED_OFFSET.toLowerCase().startsWith(query.toLowerCase());
  const matches = finder.findZones(query, regionCode);

  const noZone =
    typedOffset === undefined ? (
      <ListRow
        title={FIXED_OFFSET}
        detail="No summer time"
        onPress={() => pick({ timeZone: null })}
      />
    ) : (
      <ListRow
        title={FIXED_OFFSET}
        detail={`${formatOffset(typedOffset)} all year`}
        onPress={() => pick({ timeZone: null, tzOffsetMin: String(typedOffset) })}
      />
    );

  const renderZone = ({ timeZone, name, where, alias }: ZoneMatch) => (
    <ListRow
      title={name}
      detail={[
        where,
        [describeOffsets(timeZone, year), alias?.replaceAll("_", " ")].filter(Boolean).join(" · "),
      ]
        .filter(Boolean)
        .join("\n")}
      onPress={() => pick({ ...draftZone(timeZone) })}
    />
  );

  return (
    <CardFlatList
      subject={query}
      cards={[{ data: offersNoZone ? [FIXED_OFFSET, ...matches] : matches }]}
      renderRow={(row: ZoneMatch | typeof FIXED_OFFSET) =>
        row === FIXED_OFFSET ? noZone : renderZone(row)
      }
      empty={
        <Placard
          icon="search"
          title="No time zone found"
          message="Try the country, a large town on the same clock, or an offset such as UTC+1."
        />
      }
    />
  );
}
