import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { TableTurn } from "@/core/tides/pairTurns";
import { createTideFormat } from "@/core/tides/tideFormat";
import { WarningCard } from "@/features/stations/components/WarningCard";
import { Button } from "@/ui/Button";
import { useHourStyle } from "@/ui/Clock";
import { useConfirm } from "@/ui/overlays/Questions";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { reviewTable, without } from "../doubts";
import { doubtWarning, tableWarning, tideName } from "../matchText";
import { outcomeOf } from "../outcome";
import type { ParsedTable } from "../tableForm";
import { MatchedDays } from "./MatchedDays";
import { useMatch } from "./MatchLayout";
import { Changes, Trial } from "./OutcomeCards";

const VERDICTS = [
  { value: "drop", label: "Leave it out" },
  { value: "keep", label: "Keep it" },
] as const;

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { table } = useMatch();
  if (table) return <Report table={table} />;
  return <Redirect href={{ pathname: "/ports/[id]/match", params: { id } }} />;
}

/** What the match would change and how far to trust it. Doubted tides count only if kept. */
function Report({ table: { tides, clock, unit } }: { table: ParsedTable }) {
  const { site, apply } = useMatch();
  const confirm = useConfirm();
  const format = createTideFormat(clock, unit, useHourStyle());
  const [kept, setKept] = useState<TableTurn[]>([]);

  const review = reviewTable(site, tides);
  const dropped = review.doubts.map(({ tide }) => tide).filter((tide) => !kept.includes(tide));
  const outcome = outcomeOf(
    site,
    tides.filter((tide) => !dropped.includes(tide)),
  );
  const warning = tableWarning(outcome, review, unit);

  async function accept() {
    const isWanted =
      !warning ||
      (await confirm({
        title: warning.title,
        message: warning.detail,
        confirmLabel: "Use it anyway",
      }));
    if (isWanted) apply(outcome.harmonics);
  }

  return (
    <Screen title="Your match" footer={<Button label="Use this match" onPress={accept} />}>
      <ScrollBody>
        {warning && <WarningCard {...warning} />}
        {review.doubts.map((doubt, index) => (
          <WarningCard key={index} {...doubtWarning(doubt, tides, format)}>
            <Text variant="detail" tone="warning">
              Go back to correct it, or choose here.
            </Text>
            <Segmented
              label={tideName(tides.indexOf(doubt.tide))}
              options={VERDICTS}
              value={kept.includes(doubt.tide) ? "keep" : "drop"}
              onChange={(verdict) => {
                const others = without(kept, doubt.tide);
                setKept(verdict === "keep" ? [...others, doubt.tide] : others);
              }}
            />
          </WarningCard>
        ))}
        <Changes {...{ outcome, format }} z0Before={site.z0} />
        <Trial {...{ outcome, format }} />
        <MatchedDays {...{ tides, dropped, format }} before={site} after={outcome.harmonics} />
      </ScrollBody>
    </Screen>
  );
}
