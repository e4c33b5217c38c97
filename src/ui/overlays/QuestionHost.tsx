import { useCallback, useState, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Text } from "../Text";
import { Dialog } from "./Dialog";
import { AskContext, type Ask, type Question } from "./questions";

type OpenQuestion = Question<unknown> & { settle: (answerIndex?: number) => void };

/** Shows the questions that screens ask, one at a time. */
export function QuestionHost({ children }: PropsWithChildren) {
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  const [shown] = waiting;

  const ask: Ask = useCallback(
    (question) =>
      new Promise((resolve) => {
        const settle = (answerIndex = -1) => {
          setWaiting((open) => open.filter((other) => other.settle !== settle));
          resolve(question.answers[answerIndex]?.value ?? null);
        };
        setWaiting((open) => [...open, { ...question, settle }]);
      }),
    [],
  );

  return (
    <AskContext value={ask}>
      {children}
      {shown && (
        <Dialog title={shown.title} onClose={() => shown.settle()}>
          {shown.message !== undefined && (
            <Text tone="quiet" style={styles.message}>
              {shown.message}
            </Text>
          )}
          {shown.answers.map(({ label, kind }, index) => (
            <Button key={label} label={label} kind={kind} onPress={() => shown.settle(index)} />
          ))}
          <Button kind="secondary" label={shown.cancelLabel ?? "Cancel"} onPress={shown.settle} />
        </Dialog>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 6 } });
