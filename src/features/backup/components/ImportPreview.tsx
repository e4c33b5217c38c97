import { SectionList, StyleSheet, View } from "react-native";
import { Card } from "@/ui/Card";
import { bodyPadding } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import type { MergeReport } from "../mergeReport";

type Props = { summary: MergeReport; hasChanges: boolean };

/** Virtualised, because every overwritten note is named. */
export function ImportPreview({ summary, hasChanges }: Props) {
  const sections = [
    { title: "Will be added", data: summary.additions },
    { title: "Will be overwritten", data: summary.overwrites },
    { title: "Good to know", data: summary.notices },
  ].filter(({ data }) => data.length > 0);
  const assurance = hasChanges
    ? "No port or note will be removed."
    : "Nothing to import: this backup has nothing new.";

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      keyExtractor={(_, index) => String(index)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={bodyPadding}
      ListHeaderComponent={
        <Card>
          <Tag icon="active" tone="water" text={assurance} />
        </Card>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.spaced}>
          <Section title={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <Card style={[styles.spaced, styles.line]}>
          <Text>{item}</Text>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: 6 }, line: { paddingVertical: 10 } });
