import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { UNIT_NAMES } from "@/core/tides/heights";
import type { TideSite } from "@/core/tides/tideSpan";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftHarmonics, siteOf } from "@/features/editor/draft";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { useHourStyle, useToday } from "@/ui/Clock";
import { useFormExit } from "@/ui/form/useFormExit";
import { goBack } from "@/ui/navigation";
import { useConfirm } from "@/ui/overlays/Questions";
import { PlacardScreen } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { fitToTable, type TableFit } from "../fitToTable";
import { tableFormSchema, type ParsedTable, type TableForm } from "../tableForm";
import { FitReport } from "./FitReport";
import { TableFields } from "./TableFields";

const TITLE = "Match my tide table";

export function MatchScreen() {
  const { form } = useEditor();
  const [site] = useState(() => siteOf(form.getValues()));
  if (site) return <MatchForm title={TITLE} site={site} />;

  return (
    <PlacardScreen
      screenTitle={TITLE}
      icon="match"
      title="Start from a nearby tide"
      message="Matching tunes constants that are already there. First find the nearest station, or complete the form."
    >
      <Button label="Back to the editor" onPress={goBack} />
    </PlacardScreen>
  );
}

/** Takes the table's tides, then shows the fit for the user to accept. */
function MatchForm({ title, site }: { title: string; site: TideSite }) {
  const { fill } = useEditor();
  const { unit } = useSettings();
  const confirm = useConfirm();
  const today = useToday(site);
  const [result, setResult] = useState<ReturnType<typeof fitToTable>>();

  const form = useForm<TableForm, unknown, ParsedTable>({
    resolver: zodResolver(tableFormSchema(site, unit, useHourStyle())),
    defaultValues: {
      clock: "local",
      entries: (["high", "low"] as const).map((type) => ({
        type,
        date: today,
        time: "",
        height: "",
      })),
    },
  });
  const { finish } = useFormExit(form.formState.isDirty);
  const match = form.handleSubmit(({ entries }) => setResult(fitToTable(site, entries)));

  // A refusal is about the tides as they were.
  const { subscribe } = form;
  useEffect(() => {
    const callback = () => setResult((last) => (last?.ok ? last : undefined));
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe]);

  async function apply({ harmonics, scale, isScaleDoubtful }: TableFit) {
    const isWanted =
      !isScaleDoubtful ||
      (await confirm({
        title: `Multiply the range by ${scale.toFixed(2)}?`,
        message: `Nearby harbours rarely differ that much. Check that your heights are in ${UNIT_NAMES[unit].toLowerCase()}.`,
        confirmLabel: "Use it anyway",
      }));
    if (isWanted) await finish(() => fill(draftHarmonics(harmonics)));
  }

  if (!result?.ok) {
    return (
      <Screen title={title} footer={<Button label="Match" onPress={match} />}>
        <TableFields form={form} site={site} refusal={result} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label="Use this fit" onPress={() => apply(result.fit)} />
      <Button kind="secondary" label="Change the tides" onPress={() => setResult(undefined)} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FitReport fit={result.fit} site={site} />
    </Screen>
  );
}
