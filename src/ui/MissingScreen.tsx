import { router } from "expo-router";
import { Button } from "./Button";
import { Placard } from "./Placard";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

/** Where a link ends when what it names doesn't exist. */
export function MissingScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen title="Not found">
      <ScrollBody>
        <Placard icon="search" title={title} message={message}>
          <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
        </Placard>
      </ScrollBody>
    </Screen>
  );
}
