/** HTML that is safe to put in a page as it is. */
type Markup = { source: string };

type Part = Markup | string | number | false | null | undefined | Part[];

// What could end a text or an attribute, as in <b title="x"> or &amp;.
const SPECIAL = /[&<>"']/g;

/** A template of HTML. Every value in it is escaped unless it is markup, so users' text stays text. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: strings }, ...parts.map(sourceOf)) };
}

function sourceOf(part: Part): string {
  if (part === false || part === null || part === undefined) return "";
  if (Array.isArray(part)) return part.map(sourceOf).join("");
  if (typeof part === "object") return part.source;
  return String(part).replace(SPECIAL, (character) => `&#${character.charCodeAt(0)};`);
}
