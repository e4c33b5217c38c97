import { isEstimated, markEstimated } from "@/features/ports/port";

const CHART_DATUM = "Chart datum is the level that the depths on a chart are measured from.";

const MEANINGS = {
  "chart datum": CHART_DATUM,
  CD: CHART_DATUM,
  LAT: "Lowest astronomical tide is the lowest that the sun and moon alone can take the water.",
  LLWLT: "Lower low water, large tide, is the average of each year's lowest tide.",
  MLLW: "Mean lower low water is the average of each day's lower low tide.",
  MLW: "Mean low water is the average of all low tides.",
  MLWS: "Mean low water springs is the average low tide around new and full moon.",
  MSL: "Mean sea level is the water's average height, so about half of all heights are negative.",
  NLLW: "Nearly lowest low water is a level that the tide seldom falls below.",
  TLT: "Theoretical lowest tide is the lowest that the main tidal waves can reach together.",
};

const ESTIMATE_CAUTION = "Here it is estimated, so heights may differ from your chart's.";

/** What a port's heights are measured from, in plain words. */
export function explainDatum(datum: string | null): { title: string; detail?: string } {
  if (datum === null) {
    return {
      title: "Heights are above your own datum",
      detail: "The mean sea level (Z0) that this port was given decides where zero lies.",
    };
  }

  const [name = datum, meaning] =
    Object.entries(MEANINGS).find(([each]) => datum === each || datum === markEstimated(each)) ??
    [];
  return {
    title: `Heights are above ${name}`,
    detail: meaning && isEstimated(datum) ? `${meaning} ${ESTIMATE_CAUTION}` : meaning,
  };
}
