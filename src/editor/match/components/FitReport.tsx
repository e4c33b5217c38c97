import { useSettings } from "@/preferences/hooks/useSettings";
import { formatDecimal } from "@/text/numbers";
import { formatHeight } from "@/tides/heights";
import { formatDuration } from "@/time/clockText";
import { MINUTE_MS } from "@/time/durations";
import { Card, Divider } from "@/ui/Card";
import { Column, fill, Row, Spread } from "@/ui/Flex";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { Difference, TableFit } from "../fitToTable";

export function FitReport({ fit, z0Before }: { fit: TableFit; z0Before: number }) {
  const { unit } = useSettings();
  const shift = formatDuration(Math.abs(fit.shiftMinutes) * MINUTE_MS);
  const changes = {
    Times: `${shift} ${fit.shiftMinutes < 0 ? "earlier" : "later"}`,
    Range: `× ${formatDecimal(fit.scale, 2)}`,
    Z0: `${formatHeight(z0Before, unit)} → ${formatHeight(fit.harmonics.z0, unit)}`,
  };
  const describe = ({ minutes, metres }: Difference) =>
    `${formatDecimal(minutes, 0)} min\n${formatHeight(metres, unit)}`;

  return (
    <ScrollBody>
      <Card>
        {Object.entries(changes).map(([name, change]) => (
          <Spread key={name} accessible>
            <Text tone="quiet">{name}</Text>
            <Text variant="heading">{change}</Text>
          </Spread>
        ))}
      </Card>
      <Section
        title="Difference from your table"
        detail="Minus means that the prediction is early, or low."
      >
        <Card>
          <Cells variant="label" texts={["", "Before", "After"]} />
          {fit.differences.map(({ before, after }, index) => (
            <Column key={index} gap={10}>
              <Divider />
              <Cells
                variant="detail"
                texts={[`Tide ${index + 1}`, describe(before), describe(after)]}
              />
            </Column>
          ))}
        </Card>
      </Section>
    </ScrollBody>
  );
}

function Cells({ variant, texts }: { variant: "label" | "detail"; texts: string[] }) {
  return (
    <Row accessible>
      {texts.map((text, column) => (
        <Text
          key={column}
          variant={variant}
          tabular
          maxScale={1.4}
          style={[fill, column > 0 && { textAlign: "right" }]}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}
