import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { centredText, Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { goHome } from "./navigation";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";
import { Text } from "./Text";

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Fills a screen that is empty, locked or failed. Its children are the ways forward. */
export function Placard({ icon, title, message, children }: Props) {
  return (
    <Column gap={20} style={styles.placard}>
      <Column gap={8} style={styles.words}>
        <Icon name={icon} size={44} />
        <Text role="heading" aria-level={2} variant="title" style={centredText}>
          {title}
        </Text>
        <Text tone="quiet" style={centredText}>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

type PlacardScreenProps = ComponentProps<typeof Placard> & { screenTitle?: string };

export function PlacardScreen({ screenTitle, ...placard }: PlacardScreenProps) {
  return (
    <Screen title={screenTitle}>
      <ScrollBody>
        <Placard {...placard} />
      </ScrollBody>
    </Screen>
  );
}

/** Where a link ends when what it names doesn't exist. */
export function MissingScreen(words: { title: string; message: string }) {
  return (
    <PlacardScreen screenTitle="Not found" icon="search" {...words}>
      <Button label="Go to Home" onPress={goHome} />
    </PlacardScreen>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 340,
    paddingVertical: 32,
  },
  words: { alignItems: "center" },
});
