import { useFieldArray } from "react-hook-form";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useFits } from "@/ui/Page";
import { Text } from "@/ui/Text";
import { ConstituentHeadings, ConstituentRow, TABLE_WIDTH } from "./ConstituentRow";
import { useEditor } from "./EditorStack";

export function ConstituentTable() {
  const { control, getValues } = useEditor().form;
  const { fields, append, remove } = useFieldArray({ control, name: "constituents" });
  const isTable = useFits(TABLE_WIDTH);

  function addUnused() {
    const used = getValues("constituents").map(({ name }) => name);
    const name = CONSTITUENT_NAMES.find((each) => !used.includes(each));
    const focusName = `constituents.${used.length}.amplitude`;
    if (name) append({ name, amplitude: "", phaseDeg: "" }, { focusName });
  }

  return (
    <Card>
      <Text variant="detail" tone="quiet">
        Amplitude is half the height of a wave. Phase is its lag at Greenwich (UTC), not in local
        time.
      </Text>
      {isTable && fields.length > 0 && <ConstituentHeadings />}
      {fields.map(({ id }, index) => (
        <ConstituentRow key={id} {...{ control, index, isTable }} onRemove={remove} />
      ))}
      {fields.length < CONSTITUENT_NAMES.length && (
        <Button kind="secondary" icon="add" label="Add a constituent" onPress={addUnused} />
      )}
    </Card>
  );
}
