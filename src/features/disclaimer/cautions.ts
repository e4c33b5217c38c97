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
      "Typically 10\u00a0min and 10\u00a0cm (4\u00a0in) out, and in places over an hour or 40\u00a0cm. Enter verified constants before relying on them.",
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
