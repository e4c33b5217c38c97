import type { SFSymbol } from "expo-symbols";
import { Glyph } from "./Glyph";
import { usePageMetrics } from "./Page";
import type { Tone } from "./theme";
import { usePalette } from "./Themed";

// Each icon's name in SF Symbols, and its code point in Material Symbols.
const SYMBOLS = {
  active: ["checkmark.circle", "\ue86c"],
  add: ["plus", "\ue145"],
  back: ["chevron.left", "\ue5cb"],
  calendar: ["calendar", "\uebcc"],
  clock: ["clock", "\ue8b5"],
  close: ["xmark", "\ue5cd"],
  credits: ["books.vertical", "\uea19"],
  delete: ["trash", "\ue872"],
  edit: ["pencil", "\ue3c9"],
  expand: ["chevron.down", "\ue313"],
  export: ["square.and.arrow.up", "\uf09b"],
  falling: ["arrow.down", "\ue5db"],
  forward: ["chevron.right", "\ue5cc"],
  globe: ["globe", "\ue80b"],
  import: ["square.and.arrow.down", "\uf090"],
  info: ["info.circle", "\ue88e"],
  level: ["water.waves", "\ue176"],
  lock: ["lock", "\ue897"],
  match: ["slider.horizontal.3", "\ue429"],
  more: ["ellipsis", "\ue5d4"],
  notes: ["square.and.pencil", "\ue745"],
  paste: ["doc.on.clipboard", "\ue14f"],
  place: ["mappin.and.ellipse", "\ue0c8"],
  ports: ["sailboat", "\uf1cd"],
  print: ["printer", "\ue8ad"],
  privacy: ["hand.raised", "\ue9e0"],
  pro: ["star", "\ue838"],
  rising: ["arrow.up", "\ue5d8"],
  ruler: ["ruler", "\ue41c"],
  search: ["magnifyingglass", "\ue8b6"],
  settings: ["gearshape", "\ue8b8"],
  share: ["square.and.arrow.up", "\ue80d"],
  target: ["scope", "\ue55c"],
  update: ["arrow.triangle.2.circlepath", "\ue627"],
  warning: ["exclamationmark.triangle", "\ue002"],
  weather: ["wind", "\uefd8"],
} satisfies Record<string, [SFSymbol, string]>;

export type IconName = keyof typeof SYMBOLS;

const MAX_SCALE = 1.35;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 22, tone = "water" }: Props) {
  const scale = Math.min(usePageMetrics().textScale, MAX_SCALE);
  return <Glyph symbol={SYMBOLS[name]} size={size * scale} color={usePalette()[tone]} />;
}
