const light = {
  page: "#F3F7FA",
  card: "#FFFFFF",
  text: "#0B2233",
  quiet: "#4A6172",
  line: "#D9E3EA",
  fieldLine: "#7C909E",
  water: "#0A68A0",
  onWater: "#FFFFFF",
  low: "#A84B08",
  warning: "#6B4300",
  warningFill: "#FFF1D6",
  danger: "#B3261E",
  moonLit: "#F3F0E6",
  moonDark: "#22384A",
  scrim: "#07141F99",
  level: "#0F5C36",
  skyNight: "#B9C6E0",
  skyTwilight: "#F7E0C8",
  skyDay: "#DDF0FC",
  crest: "#7CCBF5",
  seaTop: "#0F72AE",
  seaDeep: "#07395C",
  seaCard: "#12496F",
  textOnSea: "#FFFFFF",
  quietOnSea: "#CFE6F5",
  warningOnSea: "#FFE2A8",
  levelOnSea: "#C4FFDC",
  stripNight: "#E2E6F3",
  stripDay: "#FFFFFF",
  stripWater: "#D8ECFA",
};

type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: "#07141F",
  card: "#11232F",
  text: "#EAF3F8",
  quiet: "#9DB4C3",
  line: "#223A4A",
  fieldLine: "#5B7586",
  water: "#58BDF2",
  onWater: "#07141F",
  low: "#F5AE6B",
  warning: "#F4CF86",
  warningFill: "#33260B",
  danger: "#FF9C8F",
  moonLit: "#EDEAE0",
  moonDark: "#2C4557",
  scrim: "#000000B3",
  level: "#7FDDAA",
  skyNight: "#050C16",
  skyTwilight: "#2C2836",
  skyDay: "#12304A",
  crest: "#58BDF2",
  seaTop: "#0E5A8A",
  seaDeep: "#061F33",
  seaCard: "#0E304A",
  textOnSea: "#FFFFFF",
  quietOnSea: "#B5D3E6",
  warningOnSea: "#F4CF86",
  levelOnSea: "#96EBBD",
  stripNight: "#050C16",
  stripDay: "#172F42",
  stripWater: "#0F4468",
};

const red: Palette = {
  page: "#000000",
  card: "#150302",
  text: "#FF5A36",
  quiet: "#E0482A",
  line: "#3A0E07",
  fieldLine: "#B03418",
  water: "#FF4A24",
  onWater: "#000000",
  low: "#E8781A",
  warning: "#E8781A",
  warningFill: "#220A00",
  danger: "#E8781A",
  moonLit: "#E0482A",
  moonDark: "#3A0E07",
  scrim: "#000000CC",
  level: "#E8781A",
  skyNight: "#000000",
  skyTwilight: "#0C0100",
  skyDay: "#220502",
  crest: "#FF4A24",
  seaTop: "#480E05",
  seaDeep: "#0A0100",
  seaCard: "#1C0402",
  textOnSea: "#FF5A36",
  quietOnSea: "#E8502E",
  warningOnSea: "#E8781A",
  levelOnSea: "#E8781A",
  stripNight: "#000000",
  stripDay: "#220502",
  stripWater: "#3C0B04",
};

export const PALETTES = { light, dark, red };

/** The same roles, for what is drawn on deep water. */
export function seaPalette(palette: Palette): Palette {
  const { seaDeep, seaCard, seaTop, textOnSea, quietOnSea, warningOnSea } = palette;
  return {
    ...palette,
    page: seaDeep,
    card: seaCard,
    line: seaTop,
    text: textOnSea,
    quiet: quietOnSea,
    water: textOnSea,
    onWater: seaDeep,
    low: warningOnSea,
    warning: warningOnSea,
    warningFill: seaCard,
    level: palette.levelOnSea,
  };
}

export const APPEARANCES = ["system", "light", "dark", "red"] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
  red: "Red night",
};

type Font = "Inter_400Regular" | "Inter_600SemiBold" | "Inter_700Bold";
type TypeStyle = { font: Font; size: number; leading: number; maxScale: number };

// Type that is already large grows less with the system's text size, so that it still fits.
export const TYPE = {
  display: { font: "Inter_700Bold", size: 64, leading: 68, maxScale: 1 },
  headline: { font: "Inter_700Bold", size: 30, leading: 37, maxScale: 1.3 },
  figure: { font: "Inter_700Bold", size: 26, leading: 32, maxScale: 1.6 },
  title: { font: "Inter_700Bold", size: 23, leading: 29, maxScale: 1.5 },
  heading: { font: "Inter_700Bold", size: 17, leading: 23, maxScale: 2 },
  strong: { font: "Inter_600SemiBold", size: 16, leading: 22, maxScale: 2 },
  body: { font: "Inter_400Regular", size: 16, leading: 23, maxScale: 2 },
  label: { font: "Inter_600SemiBold", size: 15, leading: 20, maxScale: 2 },
  detail: { font: "Inter_400Regular", size: 15, leading: 20, maxScale: 2 },
  caption: { font: "Inter_600SemiBold", size: 13, leading: 17, maxScale: 2 },
  small: { font: "Inter_400Regular", size: 13, leading: 17, maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type Variant = keyof typeof TYPE;

export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 680;
export const RADIUS = { card: 16, control: 12, pill: 999 };
