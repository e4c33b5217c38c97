import { useCallback, type ReactNode } from "react";
import { Screen } from "@/ui/Screen";
import { useAttempt } from "../hooks/useAttempt";
import { useStore } from "../hooks/useStore";
import type { Query } from "../store";
import { Loaded } from "./Loaded";

type Props<Data> = {
  screenTitle: string;
  what: string;
  query: Query<Data>;
  children: (data: Data) => ReactNode;
};

/** Reads what a form starts from. Later writes don't reach it, so they can't upset the form. */
export function LoadedOnce<Data>({ screenTitle, what, query, children }: Props<Data>) {
  const store = useStore();
  const loading = useAttempt(useCallback(() => store.read(query), [store, query]));
  if (loading.status === "ready") return children(loading.data);

  return (
    <Screen title={screenTitle}>
      <Loaded what={what} from={loading}>
        {children}
      </Loaded>
    </Screen>
  );
}
