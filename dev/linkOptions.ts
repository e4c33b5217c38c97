import { addEventListener, getLinkingURL, parse } from "expo-linking";
import { z } from "zod/v3";
import { STORE_OUTCOMES } from "./fakeBilling";

const optionsSchema = z.object({
  store: z.enum(STORE_OUTCOMES).optional(),
  textScale: z.coerce.number().min(0.5).max(4).optional(),
});

/** What a developer chose in the link that opened the app, kept current as later links arrive. */
export function watchLinkOptions() {
  const read = (url: string | null) => optionsSchema.parse((url && parse(url).queryParams) ?? {});
  const options = read(getLinkingURL());
  addEventListener("url", ({ url }) => Object.assign(options, read(url)));
  return options;
}
