/** A port with S2 alone: highs of 3 m at 03:00 and 15:00 UTC, and lows of 1 m at 09:00 and 21:00. */
export const solarCove = {
  name: "Solar Cove",
  lat: 50,
  lon: 0,
  tzOffsetMin: 0,
  timeZone: null,
  z0: 2,
  constituents: [{ name: "S2", amplitude: 1, phaseDeg: 90 }],
};

export const above = (height) => (height === null ? null : { height, side: "above" });
