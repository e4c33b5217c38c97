import { useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../Button";
import { Column, fill } from "../Flex";
import { Pane, usePageMetrics } from "../Page";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { GUTTER } from "../theme";
import { OnSea, usePalette } from "../Themed";
import { Waves } from "./Waves";

type Props = PropsWithChildren<{
  title?: string;
  headline: string;
  message: string;
  /** Under the message, in the sky. */
  control?: ReactNode;
  crests: number;
  /** After the children, so that nobody reaches them without passing every line. */
  buttons: ReactNode;
}>;

const COLUMN_WIDTH = 520;

/** A headline in the sky, and its children in the sea, which fills the rest of any window. */
export function ShoreScreen(props: Props) {
  const { title, headline, message, control, crests, buttons, children } = props;
  const { windowWidth } = usePageMetrics();
  const { seaDeep } = usePalette();
  // The waves take a third of what the words leave.
  const waveHeight = Math.max((useWindowDimensions().height - 440) / 3, 48);

  return (
    <Pane width={windowWidth}>
      <Screen title={title} endsInSea footer={<View />}>
        <CuedScroller>
          <Column gap={4} style={[styles.column, styles.sky]}>
            <Text role="heading" aria-level={title ? 2 : 1} variant="headline">
              {headline}
            </Text>
            <Text tone="quiet" maxScale={1.5}>
              {message}
            </Text>
            {control}
          </Column>
          <Waves width={windowWidth} height={waveHeight} crests={crests} />
          <View style={[styles.sea, { backgroundColor: seaDeep }]}>
            <Column style={[styles.column, styles.grown]}>
              <OnSea>
                {children}
                <Column gap={8} style={styles.buttons}>
                  {buttons}
                </Column>
              </OnSea>
            </Column>
          </View>
        </CuedScroller>
      </Screen>
    </Pane>
  );
}

// So little left below that the last thing there is already in view.
const NEARLY_AT_END = 30;

/** While the end is out of sight, a button in its place leads down to it. */
function CuedScroller({ children }: PropsWithChildren) {
  const backgroundColor = usePalette().seaDeep;
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [top, setTop] = useState(0);
  const readOn = () => scroller.current?.scrollTo({ y: top + height * 0.7 });

  return (
    <View style={fill}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.grown}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setTop(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
      >
        {children}
      </ScrollView>
      {contentHeight - height - top > NEARLY_AT_END && (
        <View style={[styles.column, styles.cue, { backgroundColor }]}>
          <OnSea>
            <Button kind="secondary" icon="expand" label="Read on" onPress={readOn} />
          </OnSea>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  grown: { flexGrow: 1 },
  sky: { flexGrow: 1, justifyContent: "flex-end", padding: GUTTER + 4, paddingTop: 12 },
  sea: { flexGrow: 2, paddingHorizontal: 6 },
  buttons: { flexGrow: 1, justifyContent: "flex-end", paddingHorizontal: 10, paddingTop: 4 },
  cue: { position: "absolute", bottom: 0, paddingHorizontal: GUTTER, paddingTop: 8 },
});
