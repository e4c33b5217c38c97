import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useKeepInSight } from "../hooks/useKeepInSight";
import { Text } from "../Text";

type Props = {
  message: string | undefined;
  /** For an error that belongs to no one field, and so has no focus to bring it into view. */
  scrollsIntoView?: boolean;
};

export function ErrorText({ message, scrollsIntoView = false }: Props) {
  const view = useKeepInSight(scrollsIntoView && message !== undefined, message);
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="label" tone="danger">
        {message}
      </Text>
    </View>
  );
}
