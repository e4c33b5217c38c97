import isEqual from "fast-deep-equal";
import { countOf } from "@/core/text/numbers";
import { formatHeight, UNIT_NAMES } from "@/core/tides/heights";
import type { Port } from "@/features/ports/port";
import { isPortAvailable } from "@/features/pro/limits";
import { APPEARANCE_NAMES } from "@/ui/theme";
import { firstWords } from "./firstWords";
import type { LocalData, MergePlan } from "./mergePlan";
import { portDifferences } from "./portDifferences";
import { mapSlices, type OnProgress } from "./slices";

/** Lines for the user. With no additions and no overwrites, the import changes nothing. */
export type MergeReport = { additions: string[]; overwrites: string[]; notices: string[] };

/** Every port by id, in list order. One that the app has goes by the name that the user knows. */
type PortIndex = ReadonlyMap<string | null, Port>;

export async function summarise(
  local: LocalData,
  plan: MergePlan,
  onProgress: OnProgress,
): Promise<MergeReport> {
  const newPorts = plan.ports.filter(({ before }) => !before).map(({ after }) => after);
  const ports: PortIndex = new Map([...local.ports, ...newPorts].map((port) => [port.id, port]));
  const parts = [
    describeNewPorts(local, plan, newPorts),
    describeMatchedPorts(local, plan),
    describeNewNotes(local, plan, ports),
    await describeMatchedNotes(plan, ports, onProgress),
    describeSettings(local, plan, ports),
  ];
  return {
    additions: parts.flatMap(({ additions = [] }) => additions),
    overwrites: parts.flatMap(({ overwrites = [] }) => overwrites),
    notices: parts.flatMap(({ notices = [] }) => notices),
  };
}

function describeNewPorts(
  { settings }: LocalData,
  { unseededPorts }: MergePlan,
  newPorts: Port[],
): Partial<MergeReport> {
  const locked = newPorts.filter((port) => !isPortAvailable(port, settings.isPro));
  return {
    additions: newPorts.map(({ name }) => `Port: ${name}`),
    notices: [
      ...unseededPorts.map(
        ({ name }) => `${name} matches no bundled port, so it counts as a custom port.`,
      ),
      ...lockedNotice(locked.length, "custom port"),
    ],
  };
}

function describeMatchedPorts({ settings }: LocalData, plan: MergePlan): MergeReport {
  const summary: MergeReport = { additions: [], overwrites: [], notices: [] };
  const height = (metres: number) => formatHeight(metres, settings.unit);

  for (const { before, after, isOverruled } of plan.ports) {
    if (!before) continue;
    const parts = portDifferences(before, after).map((part) =>
      part === "name" ? `name (to ${after.name})` : part,
    );
    if (parts.length > 0) summary.overwrites.push(`Port ${before.name}: ${parts.join(", ")}`);
    if (isOverruled) summary.notices.push(keptNotice(before.name));

    if (after.level === null || isEqual(after.level, before.level)) continue;
    const label = `Water level for ${before.name}`;
    const level = height(after.level.height);
    if (before.level === null) summary.additions.push(`${label}: ${level}`);
    else summary.overwrites.push(`${label}: from ${height(before.level.height)} to ${level}`);
  }
  return summary;
}

function describeNewNotes(
  { settings }: LocalData,
  plan: MergePlan,
  ports: PortIndex,
): Partial<MergeReport> {
  const counts = new Map<string, number>();
  for (const { before, after } of plan.notes) {
    if (!before) counts.set(after.portId, (counts.get(after.portId) ?? 0) + 1);
  }

  const additions = [];
  let lockedCount = 0;
  for (const port of ports.values()) {
    const count = counts.get(port.id) ?? 0;
    if (count > 0) additions.push(`${countOf(count, "note")} for ${port.name}`);
    if (!isPortAvailable(port, settings.isPro)) lockedCount += count;
  }
  return { additions, notices: lockedNotice(lockedCount, "note") };
}

async function describeMatchedNotes(
  { notes }: MergePlan,
  ports: PortIndex,
  onProgress: OnProgress,
): Promise<Partial<MergeReport>> {
  const overwritten = notes.flatMap(({ before, after }) =>
    before && before !== after ? before : [],
  );
  const overwrites = await mapSlices(
    overwritten,
    (slice) =>
      slice.map(({ portId, text }) => `Note for ${ports.get(portId)?.name}: "${firstWords(text)}"`),
    onProgress,
  );
  const keptCount = notes.filter(({ isOverruled }) => isOverruled).length;
  return { overwrites, notices: keptCount > 0 ? [keptNotice(countOf(keptCount, "note"))] : [] };
}

function describeSettings(
  { settings: before }: LocalData,
  { settings: after, lockedActivePort }: MergePlan,
  ports: PortIndex,
): Partial<MergeReport> {
  const change = <Value>(label: string, from: Value, to: Value, word: (value: Value) => unknown) =>
    from === to ? [] : [`${label}: from ${word(from)} to ${word(to)}`];

  return {
    overwrites: [
      ...change("Unit", before.unit, after.unit, (unit) => UNIT_NAMES[unit].toLowerCase()),
      ...change("Appearance", before.appearance, after.appearance, (name) =>
        APPEARANCE_NAMES[name].toLowerCase(),
      ),
      ...change(
        "Active port",
        before.activePortId,
        after.activePortId,
        (id) => ports.get(id)?.name,
      ),
    ],
    notices: lockedActivePort && [
      `${lockedActivePort.name} needs Ebbmark Pro, so the active port stays as it is.`,
    ],
  };
}

function lockedNotice(count: number, noun: string): string[] {
  return count > 0 ? [`${countOf(count, noun)} will be locked until you buy or restore Pro.`] : [];
}

function keptNotice(subject: string): string {
  return `This phone keeps its own version of ${subject}.`;
}
