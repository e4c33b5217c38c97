import { StyleSheet } from "react-native";
import { openPorts } from "@/ports/links";
import type { Port } from "@/ports/port";
import type { TideFormat } from "@/tides/tideFormat";
import { formatOffset } from "@/time/clockText";
import { formatDate } from "@/time/plainDate";
import { dateAt, offsetAt } from "@/time/portTime";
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
      onPress={openPorts}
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
