import type { ComponentProps } from "react";
import { Placard } from "./Placard";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

type Props = ComponentProps<typeof Placard> & { screenTitle?: string };

export function PlacardScreen({ screenTitle, ...placard }: Props) {
  return (
    <Screen title={screenTitle}>
      <ScrollBody>
        <Placard {...placard} />
      </ScrollBody>
    </Screen>
  );
}
