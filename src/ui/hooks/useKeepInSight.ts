import { createContext, use, useEffect, useRef } from "react";
import type { View } from "react-native";

/** Scrolls to a view, and follows it through changes in the keyboard until called again. */
export const KeepInSightContext = createContext<(view: View | null) => void>(() => {});

/** A ref for a view to keep in sight while `isWanted`. A new `message` in it scrolls again. */
export function useKeepInSight(isWanted: boolean, message: string | undefined) {
  const keepInSight = use(KeepInSightContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (!isWanted) return;
    keepInSight(view.current);
    return () => keepInSight(null);
  }, [isWanted, message, keepInSight]);

  return view;
}
