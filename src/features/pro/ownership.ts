import { logFailure } from "@/core/failures";
import type { Sql } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";
import { timestamp } from "@/core/storage/records";
import { replaceLostActivePort } from "@/features/ports/activePort";
import type { Port } from "@/features/ports/port";
import { readSettings, writeSettings } from "@/features/settings/settingsRow";
import type { BillingService } from "@/services/services";

export type ProResult =
  | { status: "purchased" | "owned" | "not_owned" | "cancelled" | "unavailable" }
  | { status: "revoked"; newActivePort: Port | undefined };

const UNAVAILABLE: ProResult = { status: "unavailable" };

export async function buyPro(database: Database, billing?: BillingService): Promise<ProResult> {
  const status = (await answerOf(() => billing?.purchasePro())) ?? "unavailable";
  if (status === "purchased") await database.write((sql) => recordOwnership(sql, true));
  return { status };
}

export function restorePro(database: Database, billing?: BillingService): Promise<ProResult> {
  return askAndRecord(database, async () => billing && (await billing.restore()) === "owned");
}

export function checkProAtLaunch(database: Database, billing?: BillingService): Promise<ProResult> {
  return askAndRecord(database, () => billing?.isOwned());
}

type BillingCall<Answer> = () => Promise<Answer | undefined> | undefined;

/** The app store's answer, or undefined when there is no store or it can't be reached. */
async function answerOf<Answer>(call: BillingCall<Answer>): Promise<Answer | undefined> {
  try {
    return await call();
  } catch (error) {
    logFailure("Couldn't reach the store", error);
    return undefined;
  }
}

async function askAndRecord(
  database: Database,
  askIsOwned: BillingCall<boolean>,
): Promise<ProResult> {
  const before = await database.read(readSettings);
  const isOwned = await answerOf(askIsOwned);
  if (isOwned === undefined) return UNAVAILABLE;

  return database.write(async (sql) => {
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
