import { createTideFormat } from "@/core/tides/tideFormat";
import { levelNow } from "@/features/level/levelNow";
import { solarCove } from "../../support/samples";

const format = createTideFormat(solarCove, "m", "24h");

test.each([
  ["above", 2.5, "02:00", "Above 2.50 m until 05:00", "3 h left"],
  ["above", 2.5, "04:59", "Above 2.50 m until 05:00", "1 min left"],
  ["above", 2.5, "05:00", "Above 2.50 m from 13:00", "in 8 h"],
  ["above", 2.498, "05:00", "Above 2.50 m from 13:00", "in 8 h"],
  ["below", 2.5, "02:35", "Below 2.50 m from 05:00", "in 2 h 25 min"],
  ["below", 2.5, "18:00", "Below 2.50 m until Tue 01:00", "7 h left"],
  ["above", 0.5, "18:00", "Above 0.50 m for the next 3 days", undefined],
  ["below", 0.5, "18:00", "Not below 0.50 m in the next 3 days", undefined],
])("wanting the water %s %d m, Home says at %s: %s, %s", (side, height, time, text, countdown) => {
  const now = levelNow(solarCove, { side, height }, Date.parse(`2027-01-18T${time}Z`), format);

  expect([now.text, now.crossing?.countdown]).toEqual([text, countdown]);
});
