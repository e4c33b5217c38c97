import Svg, { Path } from "react-native-svg";
import { litPath, type MoonState } from "@/core/sky/moon";
import { usePalette } from "../Themed";

const RIM_POINTS = 1.25;
const WHOLE_DISC = { illumination: 1, waxing: true };

type PlacedMoon = { moon: MoonState; x: number; y: number };

/** Any number of small moons inside an Svg, each about its x and y, in just two paths. */
export function MoonMarks({ moons, size }: { moons: readonly PlacedMoon[]; size: number }) {
  const palette = usePalette();
  const discs = moons.map((centre) => litPath(WHOLE_DISC, size / 2, centre));
  const litParts = moons.map((centre) => litPath(centre.moon, size / 2 - RIM_POINTS, centre));

  return (
    <>
      <Path d={discs.join("")} fill={palette.moonDark} />
      <Path d={litParts.join("")} fill={palette.moonLit} />
    </>
  );
}

/** The phase alone, for beside a date. */
export function MoonGlyph({ moon, size }: { moon: MoonState; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size}>
      <MoonMarks moons={[{ moon, x: size / 2, y: size / 2 }]} size={size} />
    </Svg>
  );
}
