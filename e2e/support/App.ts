import { readFile, writeFile } from "node:fs/promises";
import { expect, test, type Locator, type Page } from "@playwright/test";

/** Monday 18 January 2027, 10:42 in San Francisco. */
const MONDAY_MORNING = "2027-01-18T18:42:00Z";

type Name = string | RegExp;

/** Drives the built app as a user would. Screens covered by another are ignored. */
export class App {
  constructor(readonly page: Page) {}

  text = (text: Name) => visible(this.page.getByText(text, { exact: true }));
  /** By its label, or by what comes before the comma in a row's longer one. */
  button = (name: Name) => this.page.getByRole("button", { name: leadingWith(name) });
  heading = (name: Name) => this.page.getByRole("heading", { name, exact: true });
  field = (label: string) => visible(this.page.getByLabel(label, { exact: true }));
  part = (testId: string) => visible(this.page.getByTestId(testId));
  dialog = () => this.page.getByRole("dialog");

  tap = (name: Name) => this.button(name).click();
  answer = (name: string) => this.dialog().getByRole("button", { name, exact: true }).click();

  /** Opens a fresh install, with the clock running from `at`. */
  async launch({ at = MONDAY_MORNING, link = "/" } = {}) {
    await this.page.clock.install({ time: new Date(at) });
    await this.page.goto(link);
  }

  /** A fresh install, past the disclaimer. */
  async start(options: Parameters<App["launch"]>[0] = {}) {
    await this.launch(options);
    await this.tap("I understand");
    await expect(this.button("I understand")).toBeHidden();
  }

  /** A fresh install on Home, with Pro bought. */
  async startAsPro({ at }: { at?: string } = {}) {
    await this.start({ at, link: "/upgrade" });
    await this.tap("Buy Pro");
    await expect(this.button("Forecast")).toBeVisible();
  }

  /** The room that a phone keeps for its status bar and home bar. Set it before launch. */
  async setInsets(insets: { top: number; bottom: number }) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  }

  /** Stops the page's clock, so that a busy machine can't stretch the time between two taps. */
  async holdClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
  }

  /** Two touches on one spot, whatever comes to lie under it. */
  async doubleTap(target: Locator, gapMs = 200) {
    await target.click({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.holdClock();
    for (const drift of [0, 6]) {
      await this.page.touchscreen.tap(x + width / 2 + drift, y + height / 2);
      await this.page.clock.runFor(gapMs);
      await this.page.waitForTimeout(gapMs);
    }
    await this.page.clock.resume();
  }

  async choose(name: string) {
    const choice = this.page.getByRole("radio", { name, exact: true });
    await choice.click();
    await expect(choice).toBeChecked();
  }

  /** A chart is redrawn a frame after its size changes. */
  async chartsSettled() {
    const fitTheirBoxes = (charts: Element[]) =>
      charts.every(
        (chart) =>
          Math.abs(
            Number(chart.querySelector("svg")?.getAttribute("height")) - chart.clientHeight,
          ) < 2,
      );
    await expect.poll(() => this.part("tide-chart").evaluateAll(fitTheirBoxes)).toBe(true);
  }

  async fill(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  /** From the Ports list: S2 alone, with highs of 3 m at 03:00 and 15:00 UTC and lows of 1 m. */
  async fillNewPort(name: string, overrides: Record<string, string> = {}) {
    await this.tap("Add custom port");
    await this.field("Constituent 1").selectOption("S2");
    await this.fill({
      Name: name,
      Latitude: "50",
      Longitude: "0",
      "Offset (minutes)": "0",
      "Z0 (m)": "2",
      "S2 amplitude (m)": "1",
      "S2 phase (°)": "90",
      ...overrides,
    });
  }

  /** From Home: adds that port, and returns to Home with it active. */
  async moveToNewPort(name: string, overrides: Record<string, string> = {}) {
    await this.tap("Ports");
    await this.fillNewPort(name, overrides);
    await this.tap("Save");
    await this.tap(name);
    await expect(this.button("Forecast")).toBeVisible();
  }

  /** From Notes. */
  async addNote(text: string) {
    await this.tap("Add a note");
    await this.fill({ Note: text });
    await this.tap("Save");
    await expect(this.part("note").first()).toContainText(text);
  }

  /** From Settings. Resolves to the file's text. */
  async exportBackup() {
    const download = this.page.waitForEvent("download");
    await this.tap("Export backup");
    return readFile(await (await download).path(), "utf8");
  }

  /** From Import backup. */
  async chooseBackup(text: string) {
    await this.chooseBackupAt(await saveScratchFile(text));
  }

  async chooseBackupAt(path: string) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(/^Choose (a backup|another) file$/);
    await (await chooser).setFiles(path);
  }
}

export async function saveScratchFile(text: string): Promise<string> {
  const path = test.info().outputPath("backup.json");
  await writeFile(path, text);
  return path;
}

function leadingWith(name: Name): RegExp {
  return typeof name === "string" ? new RegExp(`^${name.replace(/[().]/g, "\\$&")}(,|$)`) : name;
}

function visible(locator: Locator): Locator {
  return locator.filter({ visible: true });
}
