import { useState } from "react";
import { Button } from "@/ui/Button";
import { goBack } from "@/ui/navigation";
import { PlacardScreen } from "@/ui/PlacardScreen";
import { siteOf } from "../../draft";
import { useEditor } from "../../hooks/useEditor";
import { MatchForm } from "./MatchForm";

const TITLE = "Match my tide table";

export function MatchScreen() {
  const { form } = useEditor();
  const [tide] = useState(() => siteOf(form.getValues()));
  if (tide) return <MatchForm title={TITLE} tide={tide} />;

  return (
    <PlacardScreen
      screenTitle={TITLE}
      icon="match"
      title="Start from a nearby tide"
      message="Matching tunes constants that are already there. First find the nearest station, or complete the form."
    >
      <Button label="Back to the editor" onPress={goBack} />
    </PlacardScreen>
  );
}
