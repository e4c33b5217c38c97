import { View } from "react-native";
import { useKeepInSight } from "../hooks/useKeepInSight";
import { Text } from "../Text";

type Props = {
  message: string | undefined;
  /** For an error that belongs to no one field, and so has no focus to bring it into view. */
  scrollsIntoView?: boolean;
};

export function ErrorText({ message, scrollsIntoView = false }: Props) {
  const view = useKeepInSight(scrollsIntoView && message !== undefined, message);
  if (message === undefined) return null;

  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" aria-live="polite" variant="label" tone="danger">
        {message}
      </Text>
    </View>
  );
}
