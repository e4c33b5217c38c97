import Svg, { Path } from "react-native-svg";
import { litPath, type MoonState } from "@/core/sky/moon";
import { ellipse } from "../chart/layout/paths";
import { usePalette } from "../Themed";

const RADIUS = 100;
const RIM = 104;

// The dark plains of the near side, north up: x and y from the centre, then the two radii.
const MARIA = {
  procellarum: [-68, -14, 21, 38],
  imbrium: [-27, -50, 27, 22],
  frigoris: [-2, -82, 32, 5],
  insularum: [-42, -8, 22, 17],
  cognitum: [-38, 18, 16, 15],
  nubium: [-24, 38, 18, 14],
  humorum: [-57, 41, 10, 11],
  vaporum: [5, -22, 11, 8],
  serenitatis: [26, -45, 18, 17],
  tranquillitatis: [48, -15, 21, 19],
  fecunditatis: [75, 13, 11, 19],
  nectaris: [54, 25, 9, 12],
  crisium: [81, -31, 8, 13],
} as const;

const MARIA_PATH = Object.values(MARIA)
  .map(([x, y, radiusX, radiusY]) => ellipse({ x, y }, radiusX, radiusY))
  .join("");

/** The moon with its markings. They have the shadow's colour, so they show only where it is lit. */
export function MoonFace({ moon, size }: { moon: MoonState; size: number }) {
  const { moonDark, moonLit } = usePalette();

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-RIM} ${-RIM} ${2 * RIM} ${2 * RIM}`}>
      <Path d={ellipse({ x: 0, y: 0 }, RIM)} fill={moonDark} />
      <Path d={litPath(moon, RADIUS)} fill={moonLit} />
      <Path d={MARIA_PATH} fill={moonDark} fillOpacity={0.3} fillRule="nonzero" />
    </Svg>
  );
}
