import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { sameConstituents } from "@/core/tides/harmonics";
import { formatHeight } from "@/core/tides/heights";
import { formatDuration } from "@/core/time/clockText";
import { MINUTE_MS } from "@/core/time/span";
import { creditFor } from "@/features/ports/seeds";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Card, CardList } from "@/ui/Card";
import { useNow } from "@/ui/Clock";
import { Column, Spread } from "@/ui/Flex";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { explainDatum } from "../datumText";
import type { Source } from "../source";
import {
  explainConstants,
  listWarnings,
  locateGauge,
  nameGauge,
  type Subject,
} from "../sourceText";
import type { StationQuality } from "../station";
import { WarningCard } from "./WarningCard";

/** The body of "About these tides", for a saved port and for a search result alike. */
export function TideFacts({ subject, source }: { subject: Subject; source: Source }) {
  const { unit } = useSettings();
  const { station } = source;
  const credit = creditFor(subject.stationId);

  return (
    <>
      {listWarnings(subject, source, useNow()).map((warning) => (
        <WarningCard key={warning.title} {...warning} />
      ))}
      {station && sameConstituents(subject, station) && <TypicalError {...station.quality} />}
      <CardList>
        {station && (
          <ListRow
            icon="place"
            title={`${subject.isCalibrated ? "Started from the " : ""}${nameGauge(station)}`}
            detail={locateGauge(station, subject, unit)}
          />
        )}
        <ListRow icon="ruler" {...explainDatum(subject.datum)} />
        <ListRow icon="level" {...explainConstants(subject, station)} />
        {credit && (
          <ListRow
            icon="credits"
            title={`Data from ${credit.source}`}
            detail={credit.licence}
            onPress={() => router.navigate("/settings/credits")}
          />
        )}
        <ListRow
          icon="warning"
          title="Not for navigation"
          detail="Weather and surge are left out"
          onPress={() => router.navigate("/settings/disclaimer")}
        />
      </CardList>
    </>
  );
}

function TypicalError({ method, error }: StationQuality) {
  const { unit } = useSettings();
  const yardstick = method === "subordinate" ? "NOAA's own method" : "the gauge's full analysis";

  // No error is so small that it should read as none.
  return (
    <Card testID="typical-error">
      <Text role="heading" aria-level={2} variant="strong">
        Typical error
      </Text>
      <Spread>
        <Figure value={formatDuration(Math.max(error.minutes, 1) * MINUTE_MS)} label="in time" />
        <Figure value={formatHeight(Math.max(error.metres, 0.01), unit)} label="in height" />
      </Spread>
      <Text variant="detail" tone="quiet">
        {`Half of all highs and lows are this close to ${yardstick}. Weather adds more.`}
      </Text>
    </Card>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="figure" tone="water" tabular>
        {value}
      </Text>
      <Text variant="detail" tone="quiet">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
