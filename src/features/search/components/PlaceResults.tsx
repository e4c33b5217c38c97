import { useLocales } from "expo-localization";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useAttempt } from "@/services/useStored";
import { CardFlatList } from "@/ui/CardFlatList";
import { Loaded } from "@/ui/Loaded";
import { Placard } from "@/ui/Placard";
import { ScrollBody } from "@/ui/ScrollBody";
import { loadFinder, type Finder } from "../loadFinder";
import type { Place } from "../place";
import { readingsOf } from "../readings";
import { ListAdvice, NothingFound, OpenedHeading, OthersHeading } from "./ResultNotes";
import { ResultRow } from "./ResultRow";

type Props = {
  query: string;
  onPick: (stationId: string) => void;
  /** The nearest station is far off, and the user would match it to a tide table. */
  onMatch: (stationId: string) => void;
  /** Matches of the screen's own, which come first. */
  header?: ReactElement;
};

/** While hidden, it gets the search ready. */
export function PlaceResults({ isHidden, ...props }: Props & { isHidden?: boolean }) {
  const loading = useAttempt(loadFinder);
  if (isHidden) return null;
  // The invitation doesn't wait for the search, which gets ready while the user starts to type.
  if (readingsOf(props.query).length === 0) {
    return (
      <ScrollBody>
        {props.header ?? (
          <Placard
            icon="search"
            title="Thousands of stations"
            message="Type a town, a harbour, a county or a position to see the nearest."
          />
        )}
      </ScrollBody>
    );
  }

  return (
    <Loaded what="the places" from={loading}>
      {(finder) => <Results {...props} finder={finder} />}
    </Loaded>
  );
}

function Results({ finder, query, onPick, onMatch, header }: Props & { finder: Finder }) {
  const [{ regionCode }] = useLocales();
  const [choice, setChoice] = useState<{ query: string; place: Place }>();
  if (choice && choice.query !== query) setChoice(undefined);
  const { opened, others, isGuess } = finder.findPlaces(query, regionCode, choice?.place);

  function choose(place: Place) {
    Keyboard.dismiss();
    if (place.kind === "station") onPick(place.stationId);
    else setChoice({ query, place });
  }

  return (
    <CardFlatList
      subject={choice ?? query}
      header={header}
      cards={[
        {
          data: opened?.rows ?? [],
          above: opened && <OpenedHeading {...opened} isGuess={isGuess && !choice} />,
          below: opened && <ListAdvice {...opened} onMatch={onMatch} />,
        },
        {
          data: others.rows,
          above: <OthersHeading isGuess={isGuess} isFirst={!opened} />,
          below: <ListAdvice {...others} onMatch={onMatch} />,
        },
      ]}
      renderRow={({ place, ...found }) => (
        <ResultRow
          {...found}
          place={place}
          quality={
            place.kind === "station" ? finder.findStation(place.stationId)?.quality : undefined
          }
          onPress={() => choose(place)}
        />
      )}
      empty={header ? undefined : <NothingFound />}
    />
  );
}
