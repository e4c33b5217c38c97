import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { createContext, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { Harmonics } from "@/core/tides/engine";
import type { TideSite } from "@/core/tides/tideSpan";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftHarmonics, siteOf } from "@/features/editor/draft";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useProvided } from "@/services/services";
import { Button } from "@/ui/Button";
import { useHourStyle, useToday } from "@/ui/Clock";
import { useFormExit } from "@/ui/form/useFormExit";
import { goBack, ScreenStack } from "@/ui/navigation";
import { PlacardScreen } from "@/ui/Placard";
import { MATCH_TITLE } from "../matchText";
import { tableFormSchema, TURN_TYPES, type ParsedTable, type TableForm } from "../tableForm";

/** What the tides and their report share. */
type Match = {
  /** The port as the editor had it. */
  site: TideSite;
  form: UseFormReturn<TableForm, unknown, ParsedTable>;
  /** The form as it was when the report was last asked for. */
  table: ParsedTable | undefined;
  showReport: () => void;
  /** Puts constants in the editor's form, and returns to it. */
  apply: (harmonics: Harmonics) => void;
};

const MatchContext = createContext<Match | null>(null);

export function useMatch(): Match {
  return useProvided(MatchContext);
}

export function MatchLayout() {
  const { form } = useEditor();
  const [site] = useState(() => siteOf(form.getValues()));
  if (site) return <MatchStack site={site} />;

  return (
    <PlacardScreen
      screenTitle={MATCH_TITLE}
      icon="match"
      title="Start from a nearby tide"
      message="Matching tunes constants that are already there. First find the nearest station, or complete the form."
    >
      <Button label="Back to the editor" onPress={goBack} />
    </PlacardScreen>
  );
}

/** The report is a screen of its own, so that every way back from it leads to the tides. */
function MatchStack({ site }: { site: TideSite }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { fill } = useEditor();
  const { unit } = useSettings();
  const today = useToday(site);
  const [table, setTable] = useState<ParsedTable>();

  const form = useForm<TableForm, unknown, ParsedTable>({
    resolver: zodResolver(tableFormSchema(site, useHourStyle())),
    defaultValues: {
      clock: "local",
      unit,
      tides: TURN_TYPES.map((type) => ({ type, date: today, time: "", height: "" })),
    },
  });
  // A layout's own way back closes both of its screens.
  const { finish } = useFormExit(form.formState.isDirty, useNavigation().goBack);

  const match: Match = {
    site,
    form,
    table,
    showReport: form.handleSubmit((parsed) => {
      setTable(parsed);
      router.navigate({ pathname: "/ports/[id]/match/report", params: { id } });
    }),
    apply: (harmonics) => finish(() => fill(draftHarmonics(harmonics))),
  };

  return (
    <MatchContext value={match}>
      <ScreenStack />
    </MatchContext>
  );
}
