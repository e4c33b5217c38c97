import { cleanText } from "@/core/text/fieldRules";
import { NAME_LIMIT } from "@/features/ports/portRules";

// As long as a port's name may be, so that names are never cut.
const OPENING = new RegExp(`^.{0,${NAME_LIMIT}}`, "u");

/** How a note or a name begins, on one line. */
export function firstWords(text: string): string {
  const line = cleanText(text).replace(/\s+/g, " ");
  const opening = OPENING.exec(line)?.[0] ?? "";
  if (opening === line) return line;

  const lastSpace = line.lastIndexOf(" ", opening.length);
  return `${lastSpace > 0 ? line.slice(0, lastSpace) : opening}…`;
}
