import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { TideFormat } from "@/core/tides/tideFormat";
import { formatOffset } from "@/core/time/clockText";
import { formatDate } from "@/core/time/plainDate";
import { dateAt, offsetAt } from "@/core/time/portTime";
import type { Port } from "@/features/ports/port";
import { Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";

type Props = { port: Port; nowMs: number; format: TideFormat };

export function PortHeading({ port, nowMs, format }: Props) {
  const portTime = [
    formatDate(dateAt(port, nowMs), "short"),
    format.time(nowMs),
    formatOffset(offsetAt(port, nowMs)),
  ].join(" · ");

  return (
    <Tappable
      label={`${port.name}, ${portTime}. Change port`}
      onPress={() => router.navigate("/ports")}
      style={styles.heading}
    >
      <Row gap={4}>
        <Text role="heading" variant="title" style={shrink}>
          {port.name}
        </Text>
        <Icon name="expand" size={24} tone="quiet" />
      </Row>
      <Text variant="detail" tone="quiet" tabular>
        {portTime}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4, paddingTop: 10 } });
