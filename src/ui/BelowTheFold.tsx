import { useDeferredValue, type PropsWithChildren } from "react";

/** Draws its children just after the rest of the screen, so that they never hold up its first frame. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
