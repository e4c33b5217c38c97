import type { BackupFiles } from "@/backup/BackupFiles";
import type { BillingService } from "@/pro/BillingService";
import type { OpenDatabase } from "@/storage/connection";

/** What an entry point hands to the app. */
export type Services = {
  openDatabase: OpenDatabase;
  files: BackupFiles;
  /** Without one, Buy and Restore say that the purchase is unavailable. */
  billing?: BillingService;
  /** Takes the place of the system's text size, for a host that has no such setting. */
  textScale?: number;
};
