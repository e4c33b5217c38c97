import { createContext, use } from "react";
import type { TideSite } from "@/tides/tideSpan";

type Preview = {
  /** The tide that the form describes now, unless it is half typed. */
  site?: TideSite;
  /** The last that it did describe, for what should hold still during typing. */
  lastSite?: TideSite;
};

export const PreviewContext = createContext<Preview>({});

export function usePreview(): Preview {
  return use(PreviewContext);
}
