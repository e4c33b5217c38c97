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
