/** The disclaimer, most important first. */
export const CAUTIONS = [
  {
    icon: "warning",
    title: "Not for navigation",
    detail: "Never use Ebbmark to navigate, or for any decision that safety depends on.",
  },
  {
    icon: "match",
    title: "The tides are sample data",
    detail:
      "They are typically 10\u00a0minutes and 10\u00a0cm (4\u00a0inches) out, and in places over an hour or 40\u00a0cm. Enter verified constants before you rely on them.",
  },
  {
    icon: "weather",
    title: "The real sea differs",
    detail: "Weather, surge, river flow and the moon's 18.6-year nodal cycle are not modelled.",
  },
  {
    icon: "level",
    title: "Height is not depth",
    detail:
      "Heights start at a datum, not the seabed. And high water is not slack water: the current may still be running.",
  },
] as const;
