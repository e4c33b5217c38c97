import isEqual from "fast-deep-equal";
import { countOf } from "@/core/text/numbers";
import { UNIT_NAMES } from "@/core/tides/heights";
import { isPortAvailable } from "@/features/pro/limits";
import type { Settings } from "@/features/settings/settingsRow";
import { APPEARANCE_NAMES } from "@/ui/theme";
import type { Side } from "./conflicts";
import type { MergePlan } from "./mergePlan";
import { byOrder } from "./pairPorts";

export type PlanText = ReturnType<typeof describePlan>;

/** What an import does whatever the user chooses, as lines of text. */
export function describePlan(plan: MergePlan, settings: Settings) {
  return {
    additions: additionsIn(plan),
    changes: changesIn(plan, settings),
    notices: noticesIn(plan, settings),
  };
}

function additionsIn({ ports, notes, allPorts }: MergePlan): string[] {
  const counts = new Map<string, number>();
  for (const { portId } of notes.added) counts.set(portId, (counts.get(portId) ?? 0) + 1);

  return [
    ...ports.added.map(({ name }) => `Port: ${name}`),
    ...[...allPorts.values()].flatMap(({ id, name }) => {
      const count = counts.get(id);
      return count ? `${countOf(count, "note")} for ${name}` : [];
    }),
  ];
}

function changesIn({ ports, allPorts, settings: after }: MergePlan, before: Settings): string[] {
  const change = <Key extends keyof typeof after>(
    label: string,
    key: Key,
    word: (value: (typeof after)[Key]) => unknown,
  ) => before[key] !== after[key] && `${label}: from ${word(before[key])} to ${word(after[key])}`;
  const orderOn = (side: Side) =>
    ports.paired
      .map((pair) => pair[side])
      .sort(byOrder)
      .map(({ id }) => id);

  return [
    change("Unit", "unit", (unit) => UNIT_NAMES[unit].toLowerCase()),
    change("Appearance", "appearance", (name) => APPEARANCE_NAMES[name].toLowerCase()),
    change("Active port", "activePortId", (id) => allPorts.get(id)?.name),
    !isEqual(orderOn("phone"), orderOn("backup")) && "Order of ports: as in the backup",
  ].filter((line) => line !== false);
}

function noticesIn({ ports, notes, allPorts, lockedActivePort }: MergePlan, { isPro }: Settings) {
  const locked = (portIds: string[], noun: string) => {
    const { length } = portIds.filter((id) => !isPortAvailable(allPorts.get(id)!, isPro));
    return length > 0 && `${countOf(length, noun)} will be locked until you buy or restore Pro.`;
  };

  return [
    locked(
      ports.added.map(({ id }) => id),
      "custom port",
    ),
    locked(
      notes.added.map(({ portId }) => portId),
      "note",
    ),
    lockedActivePort !== undefined &&
      `${lockedActivePort.name} needs Ebbmark Pro, so the active port stays as it is.`,
  ].filter((line) => line !== false);
}
