import { createContext, useState, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { useProvided } from "@/services/services";
import { Button, type ButtonKind } from "../Button";
import { Text } from "../Text";
import { Dialog } from "./Dialog";

type Question<Answer> = {
  title: string;
  message?: string;
  answers: { label: string; value: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
};

/** Resolves to the chosen answer, or to null when the user backs out. */
type Ask = <const Answer>(question: Question<Answer>) => Promise<Answer | null>;

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  return useProvided(AskContext);
}

type Confirmation = Omit<Question<true>, "answers"> & { confirmLabel: string };

/** Asks before something that can't be undone. */
export function useConfirm() {
  const ask = useAsk();
  return async ({ confirmLabel: label, ...question }: Confirmation) =>
    (await ask({ ...question, answers: [{ label, value: true, kind: "danger" }] })) ?? false;
}

type OpenQuestion = Question<unknown> & { settle: (answerIndex?: number) => void };

/** Shows the questions that screens ask, one at a time. */
export function QuestionHost({ children }: PropsWithChildren) {
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  const [shown] = waiting;

  const ask: Ask = (question) =>
    new Promise((resolve) => {
      const settle = (answerIndex = -1) => {
        setWaiting((open) => open.filter((other) => other.settle !== settle));
        resolve(question.answers[answerIndex]?.value ?? null);
      };
      setWaiting((open) => [...open, { ...question, settle }]);
    });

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

const styles = StyleSheet.create({
  message: { marginBottom: 6 },
});
