import { Card, CardList } from "@/ui/Card";
import { FormTextField } from "@/ui/form/TextField";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { BelowTheFold, ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { ConstituentTable } from "./ConstituentTable";
import { EditorFooter } from "./EditorFooter";
import { useEditor } from "./EditorStack";
import { PlaceFields } from "./PlaceFields";
import { Preview, PreviewProvider } from "./Preview";
import { ResetOrDelete } from "./ResetOrDelete";
import { SourceNotices } from "./SourceNotices";

export function PortEditorScreen() {
  const { port, form } = useEditor();

  return (
    <PreviewProvider>
      <Screen
        title={port ? "Edit port" : "New port"}
        subtitle={port?.name}
        footer={<EditorFooter />}
        endsInSea
      >
        <ScrollBody>
          <Preview />
          <SourceNotices />
          <FillChoices />
          <Section title="Place">
            <PlaceFields />
          </Section>
          <BelowTheFold>
            <Section title="Mean sea level (Z0)">
              <Card>
                <FormTextField
                  control={form.control}
                  name="z0"
                  label="Z0 (m)"
                  help="Above the chart datum. In metres, whichever unit the app shows."
                  keyboard="number"
                />
              </Card>
            </Section>
            <Section title="The tide's waves (constituents)">
              <ConstituentTable />
            </Section>
            {port && <ResetOrDelete port={port} />}
          </BelowTheFold>
        </ScrollBody>
      </Screen>
    </PreviewProvider>
  );
}

function FillChoices() {
  const { open } = useEditor();

  return (
    <CardList>
      <ListRow
        icon="search"
        title="Find a station"
        detail="Fill every field from a tide gauge"
        onPress={() => open("station")}
      />
      <ListRow
        icon="match"
        title="Match my tide table"
        detail="Tune it to tides that you trust"
        onPress={() => open("match")}
      />
      <ListRow
        icon="paste"
        title="Paste constants"
        detail="From a web page or a spreadsheet"
        onPress={() => open("paste")}
      />
    </CardList>
  );
}
