import { useState } from "react";
import { useSettings } from "@/features/settings/hooks/useSettings";

/**
 * Whether Pro has been on since this screen opened. Losing Pro then leaves a form and its text
 * in place; the save is what refuses.
 */
export function useHasHadPro(): boolean {
  const { isPro } = useSettings();
  const [hasHadPro, setHasHadPro] = useState(isPro);
  if (isPro && !hasHadPro) setHasHadPro(true);
  return hasHadPro;
}
