import { createContext, useRef, useState, type PropsWithChildren } from "react";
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

/**
 * Shows the question that was last asked, in one dialog. The asker gets the answer once the dialog
 * has gone, because iOS drops a dialog or a sheet that is presented while another is closing.
 */
export function QuestionHost({ children }: PropsWithChildren) {
  const [shown, setShown] = useState<Question<unknown> & { choose: (index?: number) => void }>();
  const [isOpen, setOpen] = useState(false);
  const sendAnswer = useRef(() => {});

  const ask: Ask = (question) =>
    new Promise((resolve) => {
      function choose(index = -1) {
        sendAnswer.current = () => resolve(question.answers[index]?.value ?? null);
        setOpen(false);
      }
      // No asker is left waiting: a question that is still open counts as cancelled.
      sendAnswer.current();
      sendAnswer.current = () => resolve(null);
      setShown({ ...question, choose });
      setOpen(true);
    });

  return (
    <AskContext value={ask}>
      {children}
      {shown && (
        <Dialog
          title={shown.title}
          isOpen={isOpen}
          onClose={() => shown.choose()}
          onGone={isOpen ? undefined : () => sendAnswer.current()}
        >
          {shown.message !== undefined && (
            <Text tone="quiet" style={styles.message}>
              {shown.message}
            </Text>
          )}
          {shown.answers.map(({ label, kind }, index) => (
            <Button key={index} label={label} kind={kind} onPress={() => shown.choose(index)} />
          ))}
          <Button kind="secondary" label={shown.cancelLabel ?? "Cancel"} onPress={shown.choose} />
        </Dialog>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 6 },
});
