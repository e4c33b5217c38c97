import { useEffect, useState, type PropsWithChildren } from "react";
import { describeFailure, logFailure, Refusal } from "@/core/failures";
import { Button } from "./Button";
import { Placard } from "./Placard";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; message: string; error: unknown }>;

/** Says that something failed, logs it, and gives the cause on request. */
export function Failure({ title, message, error, children }: Props) {
  const [showsCause, setShowsCause] = useState(false);
  useEffect(() => logFailure(title, error), [title, error]);

  const cause = showsCause ? (
    <Text variant="detail" tone="quiet" selectable>
      {describeFailure(error)}
    </Text>
  ) : (
    <Button kind="secondary" label="Show details" onPress={() => setShowsCause(true)} />
  );

  return (
    <Placard icon="warning" title={title} message={message}>
      {children}
      {!(error instanceof Refusal) && cause}
    </Placard>
  );
}
