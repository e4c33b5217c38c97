import { zodResolver } from "@hookform/resolvers/zod";
import { useDeferredValue } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod/v3";
import { hasTide, heightAt } from "@/core/tides/engine";
import { UNIT_NAMES } from "@/core/tides/heights";
import { SIDE_NAMES } from "@/core/tides/tideFormat";
import { tidesOn, type WaterLevel } from "@/core/tides/tideSpan";
import { spanOfDates } from "@/core/time/portTime";
import { pageAt } from "@/features/forecast/paging";
import { useActivePort } from "@/features/ports/activePort";
import { aboveDatum, LEVEL_SIDES, type Port } from "@/features/ports/port";
import { setWaterLevel } from "@/features/ports/portActions";
import { heightField } from "@/features/ports/portRules";
import { describeFrame } from "@/features/ports/portText";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { TideChart } from "@/ui/chart/TideChart";
import { useNow, useToday } from "@/ui/Clock";
import { Column } from "@/ui/Flex";
import { FormTextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { LevelWindows } from "./LevelWindows";

const SIDE_LABEL = "I want the water";
const SIDE_OPTIONS = LEVEL_SIDES.map((side) => ({ value: side, label: SIDE_NAMES[side] }));

export function LevelScreen() {
  const port = useActivePort();
  // Keyed, so that a level typed for one port is never saved to another that takes its place.
  return <LevelForm key={port.id} port={port} />;
}

function LevelForm({ port }: { port: Port }) {
  const { database } = useServices();
  const { unit, isPro } = useSettings();
  const format = useTideFormat(port);
  const today = useToday(port);
  const heightNow = format.heightValue(heightAt(port, useNow()));
  const tides = tidesOn(port, today);
  const dates = pageAt("week", today, { today, isPro }).open;

  const schema = z.object({ height: heightField("Water level", unit), side: z.enum(LEVEL_SIDES) });
  const savedText = port.level ? format.heightValue(port.level.height) : "";
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { height: savedText, side: port.level?.side ?? "above" },
  });
  const { value: side, onChange: setSide } = useController({ control, name: "side" }).field;

  // Untouched text is a rounded copy of the level, and reading that back would nudge its times.
  const heightOf = (text: string) =>
    text === savedText ? port.level?.height : schema.shape.height.safeParse(text).data;
  const height = heightOf(useWatch({ control, name: "height" }));
  const level = height === undefined ? null : { height, side };
  const shownLevel = useDeferredValue(level);

  const { finish, isBusy } = useFormExit(formState.isDirty);
  const keep = (kept: WaterLevel | null) => finish(() => setWaterLevel(database, port.id, kept));

  return (
    <Screen
      title="Water level"
      subtitle={describeFrame(port, spanOfDates(port, dates), unit)}
      footer={<Button label="Save" busy={isBusy} onPress={handleSubmit(() => keep(level))} />}
    >
      <ScrollBody>
        <Card>
          <Column gap={6}>
            <Text variant="label">{SIDE_LABEL}</Text>
            <Segmented label={SIDE_LABEL} options={SIDE_OPTIONS} value={side} onChange={setSide} />
          </Column>
          <FormTextField
            control={control}
            name="height"
            label={`Level in ${UNIT_NAMES[unit].toLowerCase()}`}
            help={`A tide height ${aboveDatum(port.datum)}. It is not a depth.`}
            keyboard="number"
          />
          <Button
            kind="secondary"
            icon="target"
            label="Use the height now"
            onPress={() =>
              setValue("height", heightNow, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Card>
        {hasTide(port) && (
          <TideChart extent="day" tides={tides} format={format} level={shownLevel} />
        )}
        {shownLevel ? (
          <LevelWindows dates={dates} level={shownLevel} />
        ) : (
          <Section
            title="How much tide do you need?"
            detail="Choose Above for the height that floats your boat, or Below for the one that uncovers your path. If you can see that the water is just right, use the height now."
          />
        )}
        {port.level && <Button kind="danger" label="Remove the level" onPress={() => keep(null)} />}
      </ScrollBody>
    </Screen>
  );
}
