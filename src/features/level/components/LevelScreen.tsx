import { zodResolver } from "@hookform/resolvers/zod";
import { useDeferredValue } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { formatHeightValue, UNIT_NAMES } from "@/core/tides/heights";
import { nameDayAndDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { aboveDatum, type Port, type WaterLevel } from "@/features/ports/port";
import { setWaterLevel } from "@/features/ports/portActions";
import { heightField } from "@/features/ports/portRules";
import { describeFrame } from "@/features/ports/portText";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FormTextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { LevelWindows } from "./LevelWindows";

export function LevelScreen() {
  const port = useActivePort();
  // Keyed, so that a level typed for one port is never saved to another that takes its place.
  return <LevelForm key={port.id} port={port} />;
}

function LevelForm({ port }: { port: Port }) {
  const { database } = useServices();
  const { unit } = useSettings();
  const { today, open, span } = useForecastDates(port);
  const hasLevel = port.level !== null;

  const schema = z.object({ level: heightField("Water level", unit) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      level: port.level === null ? "" : formatHeightValue(port.level.height, unit),
    },
  });
  const typedText = useDeferredValue(useWatch({ control, name: "level" }));
  const typedLevel = schema.shape.level.safeParse(typedText).data;

  const { finish, isBusy } = useFormExit(formState.isDirty);
  const keep = (level: WaterLevel | null) => finish(() => setWaterLevel(database, port.id, level));
  // Untouched text is a rounded copy of the level, so saving it would nudge the level.
  const save = handleSubmit(({ level }) =>
    keep(formState.isDirty ? { height: level, side: "above" } : port.level),
  );

  return (
    <Screen
      title="Water level"
      subtitle={describeFrame(port, span, unit)}
      footer={<Button label="Save" busy={isBusy} onPress={save} />}
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="level"
            label={`Level in ${UNIT_NAMES[unit].toLowerCase()}`}
            help={`A tide height ${aboveDatum(port.datum)}, as on the curve. It is not a depth.`}
            keyboard="number"
            autoFocus={!hasLevel}
          />
          {hasLevel && (
            <Button kind="secondary" label="Remove the level" onPress={() => keep(null)} />
          )}
        </Card>
        {typedLevel === undefined ? (
          <Placard
            icon="level"
            title="How much tide do you need?"
            message="Enter the height that floats your boat or uncovers your path, to see when the water is above it and below."
          />
        ) : (
          open.map((date) => (
            <Section key={date} title={nameDayAndDate(date, today)}>
              <LevelWindows date={date} level={typedLevel} />
            </Section>
          ))
        )}
      </ScrollBody>
    </Screen>
  );
}
