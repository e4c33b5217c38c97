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
  night: "#DFE6EC",
  moonLit: "#FFEFC2",
  moonDark: "#22384A",
  scrim: "#07141F99",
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
  night: "#01060B",
  moonLit: "#F5EDD6",
  moonDark: "#2C4557",
  scrim: "#000000B3",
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
  night: "#150302",
  moonLit: "#E0482A",
  moonDark: "#3A0E07",
  scrim: "#000000CC",
};

export const PALETTES = { light, dark, red };

export const APPEARANCES = ["system", "light", "dark", "red"] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
  red: "Red night",
};

export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 680;
export const RADIUS = { card: 16, control: 12, pill: 999 };
