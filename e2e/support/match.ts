import type { App } from "./App";

type TypedTide = [type: "High" | "Low", time: string, height: string];

/** On "Match my tide table": types one day's tides, adding cards as they are needed. */
export async function enterTides(app: App, tides: TypedTide[]) {
  const cards = app.part("table-entry");
  await cards.first().waitFor();
  for (const [index, [type, time, height]] of tides.entries()) {
    if (index >= (await cards.count())) await app.tap("Add a tide");
    const card = cards.nth(index);
    await card.getByRole("radio", { name: type }).click();
    await card.getByRole("textbox", { name: "time" }).fill(time);
    await card.getByRole("textbox", { name: "height" }).fill(height);
  }
}
