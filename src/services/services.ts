import { createContext, use, type Context } from "react";
import type { Connect } from "@/core/storage/connection";
import type { Database } from "@/core/storage/database";

/** An app store's billing, for the one-time Pro unlock. Each call rejects when it can't be reached. */
export interface BillingService {
  purchasePro(): Promise<"purchased" | "cancelled" | "unavailable">;
  restore(): Promise<"owned" | "not_owned">;
  /** Asked at each launch. False takes Pro away, so it must be the store's own answer. */
  isOwned(): Promise<boolean>;
}

/** "handed-over" is for iOS's save sheet, which doesn't say whether the user saved or cancelled. */
export type SaveOutcome = "saved" | "cancelled" | "handed-over";

export type PickedFile = {
  name: string;
  /** Bytes, so that an oversized file can be refused unread. */
  size: number;
  text(): Promise<string>;
};

/** The system's file pickers. */
export type BackupFiles = {
  /** Asks where to put the file, and writes it. Rejects when the write fails. */
  save(fileName: string, json: string): Promise<SaveOutcome>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
};

/** The system's share sheet and print dialog. Backing out of either is not a failure. */
export type Sharing = {
  /** May never settle: iOS doesn't report a sheet that closes with a cancelled message. */
  sendText(subject: string, text: string): Promise<void>;
  print(html: string): Promise<void>;
};

/** What an entry point hands to the app. */
export type Services = {
  connect: Connect;
  files: BackupFiles;
  sharing: Sharing;
  /** Without one, Buy and Restore say that the purchase is unavailable. */
  billing?: BillingService;
  /** Takes the place of the system's text size, for a host that has no such setting. */
  textScale?: number;
};

/** Reads a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error("A hook was called outside its provider.");
  return value;
}

export const ServicesContext = createContext<(Services & { database: Database }) | null>(null);

/** The entry point's services, and the open database. */
export function useServices() {
  return useProvided(ServicesContext);
}
