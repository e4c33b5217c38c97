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
      >
        <ScrollBody>
          <FillChoices />
          <SourceNotices />
          <Preview />
          <Section title="Place">
            <PlaceFields />
          </Section>
          <BelowTheFold>
            <Section title="Constants" detail="In metres, whichever unit the app shows.">
              <Card>
                <FormTextField
                  control={form.control}
                  name="z0"
                  label="Z0 (m)"
                  help="Mean sea level above the chart datum."
                  keyboard="number"
                />
              </Card>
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
