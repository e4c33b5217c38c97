import { Row, shrink } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./theme";

type Props = { icon: IconName; text: string; tone?: Tone };

/** A short fact behind a small icon. */
export function Tag({ icon, text, tone = "quiet" }: Props) {
  return (
    <Row gap={6} style={shrink}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant={tone === "quiet" ? "detail" : "label"} tone={tone} style={shrink}>
        {text}
      </Text>
    </Row>
  );
}
