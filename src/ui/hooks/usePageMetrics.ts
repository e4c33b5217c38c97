import { createContext, use } from "react";

type PageMetrics = {
  /** The width of the app's column, in points. */
  pageWidth: number;
  /** The system's text size, where 1 is the default. */
  textScale: number;
};

export const PageMetricsContext = createContext<PageMetrics>({ pageWidth: 0, textScale: 1 });

export function usePageMetrics() {
  return use(PageMetricsContext);
}

/** Whether a layout that needs `width` points at the default text size fits on the page now. */
export function useFits(width: number): boolean {
  const { pageWidth, textScale } = usePageMetrics();
  return pageWidth >= width * textScale;
}
