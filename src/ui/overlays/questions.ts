import { createContext, useCallback } from "react";
import type { ButtonKind } from "../Button";
import { useProvided } from "../hooks/useProvided";

export type Question<Answer> = {
  title: string;
  message?: string;
  answers: { label: string; value: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
};

/** Resolves to the chosen answer, or to null when the user backs out. */
export type Ask = <const Answer>(question: Question<Answer>) => Promise<Answer | null>;

export const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  return useProvided(AskContext);
}

type Confirmation = Omit<Question<true>, "answers"> & { confirmLabel: string };

/** Asks before something that can't be undone. */
export function useConfirm() {
  const ask = useAsk();
  return useCallback(
    async ({ confirmLabel: label, ...question }: Confirmation) =>
      (await ask({ ...question, answers: [{ label, value: true, kind: "danger" }] })) ?? false,
    [ask],
  );
}
