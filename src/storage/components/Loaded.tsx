import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Flex";
import { Placard } from "@/ui/Placard";
import type { Loading } from "../hooks/useStored";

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
    <Placard icon="warning" title={`Couldn't read ${what}`} message="Nothing has been lost.">
      <Button label="Try again" onPress={from.retry} />
    </Placard>
  );
}
