/** Highs and lows from lines such as "high 2014-01-15T09:16-08:00 1.71", in metres. */
export const tideTable = (...lines) =>
  lines.map((line) => {
    const [type, time, height] = line.split(" ");
    return { type, timeMs: Date.parse(time), height: Number(height) };
  });

/** NOAA's predictions for Monterey (9413450). */
export const monterey = tideTable(
  "low 2014-01-15T03:15-08:00 0.79",
  "high 2014-01-15T09:16-08:00 1.71",
  "low 2014-01-15T16:33-08:00 -0.12",
  "high 2014-01-15T23:14-08:00 1.22",
);
