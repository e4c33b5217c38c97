import { Text } from "../Text";

export function ErrorText({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" tone="danger">
      {message}
    </Text>
  );
}
