import { Button } from "./Button";
import { goHome } from "./navigation";
import { PlacardScreen } from "./PlacardScreen";

/** Where a link ends when what it names doesn't exist. */
export function MissingScreen(words: { title: string; message: string }) {
  return (
    <PlacardScreen screenTitle="Not found" icon="search" {...words}>
      <Button label="Go to Home" onPress={goHome} />
    </PlacardScreen>
  );
}
