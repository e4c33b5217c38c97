import { replaceLostActivePort } from "@/ports/activePort";
import type { Port } from "@/ports/port";
import { readSettings, writeSettings } from "@/preferences/settingsRow";
import type { Sql } from "@/storage/connection";
import type { Store } from "@/storage/store";
import { timestamp } from "@/time/timestamp";
import type { BillingService } from "./BillingService";

export type ProResult =
  | { status: "purchased" | "owned" | "not_owned" | "cancelled" | "unavailable" }
  | { status: "revoked"; newActivePort: Port | undefined };

const UNAVAILABLE: ProResult = { status: "unavailable" };

export async function buyPro(store: Store, billing?: BillingService): Promise<ProResult> {
  const status = (await answerOf(() => billing?.purchasePro())) ?? "unavailable";
  if (status === "purchased") await store.write((sql) => recordOwnership(sql, true));
  return { status };
}

export function restorePro(store: Store, billing?: BillingService): Promise<ProResult> {
  return askAndRecord(store, async () => billing && (await billing.restore()) === "owned");
}

export function checkProAtLaunch(store: Store, billing?: BillingService): Promise<ProResult> {
  return askAndRecord(store, () => billing?.isOwned());
}

type BillingCall<Answer> = () => Promise<Answer | undefined> | undefined;

/** The app store's answer, or undefined when there is no store or it can't be reached. */
async function answerOf<Answer>(call: BillingCall<Answer>): Promise<Answer | undefined> {
  try {
    return await call();
  } catch {
    return undefined;
  }
}

async function askAndRecord(store: Store, askIsOwned: BillingCall<boolean>): Promise<ProResult> {
  const before = await store.read(readSettings);
  const isOwned = await answerOf(askIsOwned);
  if (isOwned === undefined) return UNAVAILABLE;

  return store.write(async (sql) => {
    // A slow answer must not undo a purchase that was made while it was on its way.
    const isStale = (await readSettings(sql)).proCheckedAt !== before.proCheckedAt;
    return isStale && !isOwned ? { status: "not_owned" } : recordOwnership(sql, isOwned);
  });
}

async function recordOwnership(sql: Sql, isOwned: boolean): Promise<ProResult> {
  const { isPro: wasPro, proCheckedAt } = await readSettings(sql);
  await writeSettings(sql, { isPro: isOwned, proCheckedAt: timestamp(proCheckedAt ?? undefined) });
  if (isOwned) return { status: "owned" };
  if (!wasPro) return { status: "not_owned" };
  return { status: "revoked", newActivePort: await replaceLostActivePort(sql) };
}
