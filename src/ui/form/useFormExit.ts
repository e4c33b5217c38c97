import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { goBack } from "../navigation";
import { useConfirm } from "../overlays/Questions";
import { useAction } from "../useAction";

const SAVE_FAILED = "Couldn't save. What you typed is still here, so try again.";

/**
 * The ways out of a form. Leaving with unsaved changes asks first. `finish` runs the form's last
 * step and leaves, unless the step throws; once it has left, more taps do nothing.
 */
export function useFormExit(hasUnsavedChanges: boolean, leave = goBack) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  const finish = (lastStep?: () => unknown, failureMessage = SAVE_FAILED) =>
    run(async () => {
      if (isFinished.current) return;
      await lastStep?.();
      isFinished.current = true;
      leave();
    }, failureMessage);

  return { finish, isBusy };
}
