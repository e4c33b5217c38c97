import type { ReactNode } from "react";
import type { Query } from "@/core/storage/database";
import { useServices } from "@/services/services";
import { useAttempt, type Loading } from "@/services/useStored";
import { Button } from "./Button";
import { Failure } from "./Failure";
import { Column } from "./Flex";
import { Screen } from "./Screen";

type Props<Data> = {
  /** What is being read, such as "your notes". */
  what: string;
  from: Loading<Data>;
  children: (data: Data) => ReactNode;
};

/** A read takes a frame or two, so waiting shows blank space: a spinner would only flash. */
export function Loaded<Data>({ what, from, children }: Props<Data>) {
  if (from.status === "ready") return children(from.data);
  if (from.status === "loading") return <Column fill aria-busy />;

  return (
    <Failure title={`Couldn't read ${what}`} message="Nothing has been lost." error={from.error}>
      <Button label="Try again" onPress={from.retry} />
    </Failure>
  );
}

type LoadedOnceProps<Data> = {
  screenTitle: string;
  what: string;
  query: Query<Data>;
  children: (data: Data) => ReactNode;
};

/** Reads what a form starts from. Later writes don't reach it, so they can't upset the form. */
export function LoadedOnce<Data>({ screenTitle, what, query, children }: LoadedOnceProps<Data>) {
  const { database } = useServices();
  const loading = useAttempt(() => database.read(query));
  if (loading.status === "ready") return children(loading.data);

  return (
    <Screen title={screenTitle}>
      <Loaded what={what} from={loading}>
        {children}
      </Loaded>
    </Screen>
  );
}
