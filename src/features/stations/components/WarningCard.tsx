import type { PropsWithChildren } from "react";
import { Card } from "@/ui/Card";
import { Column, fill, Row } from "@/ui/Flex";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/Themed";

type Props = PropsWithChildren<{ icon?: IconName; title: string; detail: string }>;

/** A warning in full. Its children are the ways to mend it. */
export function WarningCard({ icon = "warning", title, detail, children }: Props) {
  return (
    <Card testID="warning" style={{ backgroundColor: usePalette().warningFill }}>
      <Column gap={4}>
        <Row>
          <Icon name={icon} size={20} tone="warning" />
          <Text role="heading" aria-level={2} variant="strong" tone="warning" style={fill}>
            {title}
          </Text>
        </Row>
        <Text variant="detail" tone="warning">
          {detail}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
