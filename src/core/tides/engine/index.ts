export { ASTRONOMY, CONSTITUENT_NAMES, hasTide, wrapDegrees } from "./constituents";
export type { Constituent, ConstituentName, Harmonics } from "./constituents";
export { levelWindows, type LevelWindow } from "./crossings";
export type { TideCurve } from "./curve";
export { angleAt, heightAt, RADIANS_PER_DEGREE, trendAt, type Trend } from "./height";
export { heightOnCurve } from "./interpolation";
export { predictTides, type TideEvent } from "./predict";
export { isSlightTurn, mostExtreme, principalTurns } from "./turns";
