import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { inWords } from "@/core/text/numbers";
import { hasTide } from "@/core/tides/engine";
import { UNIT_NAMES } from "@/core/tides/heights";
import { formatOffsetOver } from "@/core/time/clockText";
import { useActivePort } from "@/features/ports/activePort";
import { UpgradeButton } from "@/features/pro/components/Locked";
import { WEEK_DAYS } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { ShareButton } from "@/features/sharing/components/ShareButton";
import { Column, Row } from "@/ui/Flex";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { useForecast, type Forecast } from "../hooks/useForecast";
import { DatePager } from "./DatePager";
import { ForecastBody } from "./ForecastBody";
import { PortSwitch } from "./PortSwitch";

// What a screen keeps under its footer on a phone with no home bar.
const LEAST_BOTTOM_INSET = 8;

export function ForecastScreen() {
  const forecast = useForecast();
  const { frame, action, footer } = useSurround(forecast);
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - Math.max(bottom, LEAST_BOTTOM_INSET);

  return (
    <Screen
      title="Forecast"
      subtitle={<PortSwitch frame={frame} />}
      action={action}
      footer={footer}
    >
      <ForecastBody forecast={forecast} height={height} />
    </Screen>
  );
}

/** Forecast without its screen, to stand beside Home on a tablet. `height` is its parent's. */
export function ForecastPane({ height }: { height: number }) {
  const forecast = useForecast();
  const { frame, action, footer } = useSurround(forecast);

  return (
    <Column fill>
      <Row style={styles.header}>
        <Column fill>
          <Text role="heading" aria-level={2} variant="title" maxScale={1.25}>
            Forecast
          </Text>
          <Text variant="detail" tone="quiet" maxScale={1.25}>
            {frame}
          </Text>
        </Column>
        {action}
      </Row>
      <ForecastBody forecast={forecast} height={height} />
      <View style={styles.footer}>{footer}</View>
    </Column>
  );
}

/** What goes above and below the body. With no tide, there is nothing to share or to page. */
function useSurround({ page, span, goTo }: Forecast) {
  const port = useActivePort();
  const { isPro, unit } = useSettings();
  const frame = `${formatOffsetOver(port, span)} · ${UNIT_NAMES[unit].toLowerCase()}`;
  if (!hasTide(port)) return { frame };

  return {
    frame,
    action: <ShareButton extent={page.extent} date={page.open[0]!} />,
    footer: isPro ? (
      <DatePager page={page} onChange={goTo} />
    ) : (
      <UpgradeButton label={`Upgrade to see all ${inWords(WEEK_DAYS)} days`} />
    ),
  };
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: GUTTER, paddingRight: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});
