import { BelowTheFold } from "@/ui/BelowTheFold";
import { Card } from "@/ui/Card";
import { FormTextField } from "@/ui/form/FormTextField";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { useEditor } from "../hooks/useEditor";
import { ConstituentTable } from "./ConstituentTable";
import { EditorFooter } from "./EditorFooter";
import { FillChoices } from "./FillChoices";
import { PlaceFields } from "./PlaceFields";
import { Preview } from "./Preview";
import { PreviewProvider } from "./PreviewProvider";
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
