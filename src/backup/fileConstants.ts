export const BACKUP_VERSION = 1;

/** What a decoder leaves in place of bytes that aren't UTF-8. An export writes it escaped. */
export const REPLACEMENT_CHARACTER = "\ufffd";
