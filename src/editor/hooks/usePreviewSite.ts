import { useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { hasTide } from "@/tides/engine";
import type { TideSite } from "@/tides/tideSpan";
import { draftSchema, draftTideSchema, type Draft } from "../draft";
import { useEditor } from "./useEditor";

const MINUTES_PER_DEGREE = 4;

/** The tide that the form describes now, or undefined while it describes none. */
export function usePreviewSite(): TideSite | undefined {
  const { control } = useEditor().form;
  return useDeferredValue(useWatch({ control, compute: siteOf }));
}

function siteOf(draft: Draft): TideSite | undefined {
  const { data: tide } = draftTideSchema.safeParse(draft);
  if (!tide || !hasTide(tide)) return undefined;

  // Until a position is typed, night falls as it does on the equator in the middle of the zone.
  const { lat, lon } = draftSchema.shape;
  return {
    ...tide,
    lat: lat.safeParse(draft.lat).data ?? 0,
    lon: lon.safeParse(draft.lon).data ?? tide.tzOffsetMin / MINUTES_PER_DEGREE,
  };
}
