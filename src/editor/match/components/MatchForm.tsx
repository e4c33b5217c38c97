import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useSettings } from "@/preferences/hooks/useSettings";
import { UNIT_NAMES } from "@/tides/heights";
import type { TideSite } from "@/tides/tideSpan";
import { useHourStyle, useToday } from "@/time/hooks/useClock";
import { Button } from "@/ui/Button";
import { DoubleTapShield } from "@/ui/DoubleTapShield";
import { useFormExit } from "@/ui/form/useFormExit";
import { useConfirm } from "@/ui/overlays/questions";
import { Screen } from "@/ui/Screen";
import { draftHarmonics } from "../../draft";
import { useEditor } from "../../hooks/useEditor";
import { fitToTable, type TableFit } from "../fitToTable";
import { tableFormSchema, type ParsedTable, type TableForm } from "../tableForm";
import { FitReport } from "./FitReport";
import { TableFields } from "./TableFields";

/** Takes the table's tides, then shows the fit for the user to accept. */
export function MatchForm({ title, tide }: { title: string; tide: TideSite }) {
  const { fill } = useEditor();
  const { unit } = useSettings();
  const confirm = useConfirm();
  const today = useToday(tide);
  const [result, setResult] = useState<ReturnType<typeof fitToTable>>();

  const form = useForm<TableForm, unknown, ParsedTable>({
    resolver: zodResolver(tableFormSchema(tide, unit, useHourStyle())),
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
  const match = form.handleSubmit(({ entries }) => setResult(fitToTable(tide, entries)));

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
    return isWanted && fill(draftHarmonics(harmonics));
  }

  if (!result?.ok) {
    return (
      <Screen title={title} footer={<Button label="Match" onPress={match} />}>
        <TableFields form={form} tide={tide} refusal={result} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label="Use this fit" onPress={() => finish(() => apply(result.fit))} />
      <Button kind="secondary" label="Change the tides" onPress={() => setResult(undefined)} />
      <DoubleTapShield />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FitReport fit={result.fit} tide={tide} />
    </Screen>
  );
}
