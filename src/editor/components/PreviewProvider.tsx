import { useDeferredValue, useMemo, useState, type PropsWithChildren } from "react";
import { useWatch } from "react-hook-form";
import { siteOf } from "../draft";
import { useEditor } from "../hooks/useEditor";
import { PreviewContext } from "../hooks/usePreview";

/** Parses the form once per keystroke, for every part of the editor that previews it. */
export function PreviewProvider({ children }: PropsWithChildren) {
  const { control } = useEditor().form;
  const site = useDeferredValue(useWatch({ control, compute: siteOf }));
  const [lastSite, setLastSite] = useState(site);
  if (site && site !== lastSite) setLastSite(site);

  const preview = useMemo(() => ({ site, lastSite }), [site, lastSite]);
  return <PreviewContext value={preview}>{children}</PreviewContext>;
}
