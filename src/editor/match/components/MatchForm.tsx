import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSettings } from "@/preferences/hooks/useSettings";
import { UNIT_NAMES } from "@/tides/heights";
import { useToday } from "@/time/hooks/useClock";
import { Button } from "@/ui/Button";
import { useFormExit } from "@/ui/form/useFormExit";
import { useConfirm } from "@/ui/overlays/questions";
import { Screen } from "@/ui/Screen";
import { draftHarmonics, type DraftTide } from "../../draft";
import { useEditor } from "../../hooks/useEditor";
import { fitToTable, type TableFit } from "../fitToTable";
import { tableFormSchema, type ParsedTable, type TableForm } from "../tableForm";
import { FitReport } from "./FitReport";
import { TableFields } from "./TableFields";

/** Takes the table's tides, then shows the fit for the user to accept. */
export function MatchForm({ title, tide }: { title: string; tide: DraftTide }) {
  const { fill } = useEditor();
  const { unit } = useSettings();
  const confirm = useConfirm();
  const today = useToday(tide);
  const [result, setResult] = useState<ReturnType<typeof fitToTable>>();

  const form = useForm<TableForm, unknown, ParsedTable>({
    resolver: zodResolver(tableFormSchema(tide, unit)),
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
  const forgetResult = () => setResult(undefined);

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
        <TableFields form={form} tide={tide} refusal={result} onRearrange={forgetResult} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label="Use this fit" onPress={() => finish(() => apply(result.fit))} />
      <Button kind="secondary" label="Change the tides" onPress={forgetResult} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FitReport fit={result.fit} z0Before={tide.z0} />
    </Screen>
  );
}
