import { formatDecimal } from "@/core/text/numbers";
import { TURN_NAMES } from "@/core/tides/tideFormat";
import type { TideSite } from "@/core/tides/tideSpan";
import { formatDuration } from "@/core/time/clockText";
import { MINUTE_MS } from "@/core/time/span";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { Card, Divider } from "@/ui/Card";
import { Column, fill, Row, Spread } from "@/ui/Flex";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { Difference, TableFit } from "../fitToTable";

export function FitReport({ fit, site }: { fit: TableFit; site: TideSite }) {
  const format = useTideFormat(site);
  const shift = formatDuration(Math.abs(fit.shiftMinutes) * MINUTE_MS);
  const changes = {
    Times: `${shift} ${fit.shiftMinutes < 0 ? "earlier" : "later"}`,
    Range: `× ${formatDecimal(fit.scale, 2)}`,
    Z0: `${format.height(site.z0)} → ${format.height(fit.harmonics.z0)}`,
  };
  const describe = ({ minutes, metres }: Difference) =>
    `${formatDecimal(minutes, 0)} min\n${format.height(metres)}`;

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
        detail="Times are local. Minus means that the prediction is early, or low."
      >
        <Card>
          <Cells variant="label" texts={["", "Before", "After"]} />
          {fit.differences.map(({ entry, before, after }, index) => (
            <Column key={index} gap={10}>
              <Divider />
              <Cells
                variant="detail"
                texts={[
                  `${TURN_NAMES[entry.type]}\n${format.time(entry.timeMs)}`,
                  describe(before),
                  describe(after),
                ]}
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
