import { FlatList, StyleSheet } from "react-native";
import { countOf } from "@/core/text/numbers";
import { CARD_PADDING, CardList } from "@/ui/Card";
import { Column } from "@/ui/Flex";
import { bodyPadding } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { choose, keptSide, keyOf, NO_CHOICES, SIDES, type Choices } from "../conflicts";
import type { MergePlan } from "../mergePlan";
import type { PlanText } from "../planText";
import { ConflictCard } from "./ConflictCard";

type Props = {
  plan: MergePlan;
  lines: PlanText;
  choices: Choices;
  onChoose: (choices: Choices) => void;
};

/** What differs, then what else will happen. It is virtualised, since every note may differ. */
export function ImportPreview(props: Props) {
  const { plan, lines, choices, onChoose } = props;
  const { conflicts, allPorts } = plan;

  return (
    <FlatList
      tabIndex={0}
      data={conflicts}
      keyExtractor={keyOf}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={bodyPadding}
      ListHeaderComponent={conflicts.length > 0 ? <ChooseAll {...props} /> : null}
      renderItem={({ item }) => (
        <ConflictCard
          conflict={item}
          port={item.kind === "note" ? allPorts.get(item.phone.portId)! : item.phone}
          kept={keptSide(item, choices)}
          onChoose={(side) => onChoose(choose(choices, [item], side))}
        />
      )}
      ListFooterComponent={
        <Column gap={10}>
          <Lines title="Will be added" lines={lines.additions} />
          <Lines title="Will change" lines={lines.changes} />
          <Lines
            title="Good to know"
            lines={[...lines.notices, "No port or note will be removed."]}
          />
        </Column>
      }
    />
  );
}

const ALL_AT_ONCE = [
  { value: "newer", label: "Newer" },
  { value: "phone", label: "This phone" },
  { value: "backup", label: "Backup" },
] as const;

function ChooseAll({ plan: { conflicts }, lines, choices, onChoose }: Props) {
  const allOn = SIDES.find((side) => conflicts.every((each) => choices.get(keyOf(each)) === side));
  const others = lines.additions.length + lines.changes.length;
  const rest = others > 0 ? ` See ${countOf(others, "other change")} at the end.` : "";

  return (
    <Section
      title={countOf(conflicts.length, "difference")}
      detail={`Choose which copies to keep.${rest}`}
    >
      <Segmented
        label="Keep for all"
        options={ALL_AT_ONCE}
        value={choices.size === 0 ? "newer" : (allOn ?? null)}
        onChange={(side) =>
          onChoose(side === "newer" ? NO_CHOICES : choose(NO_CHOICES, conflicts, side))
        }
      />
    </Section>
  );
}

function Lines({ title, lines }: { title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {lines.map((line, index) => (
          <Text key={index} style={styles.line}>
            {line}
          </Text>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
});
