import type { Difference } from "@/core/tides/pairTurns";
import type { TideFormat } from "@/core/tides/tideFormat";
import { formatDuration } from "@/core/time/clockText";
import { MINUTE_MS } from "@/core/time/span";
import { Button } from "@/ui/Button";
import { Card, Divider } from "@/ui/Card";
import { Column, Row, Spread } from "@/ui/Flex";
import { goBack } from "@/ui/navigation";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { describeDelay, describeRise, describeScale, MORE_TIDES } from "../matchText";
import type { Outcome } from "../outcome";

type Props = { outcome: Outcome; format: TideFormat };

export function Changes({ outcome, format, z0Before }: Props & { z0Before: number }) {
  const changes = {
    "High water": describeDelay(outcome.laterMs.high),
    "Low water": describeDelay(outcome.laterMs.low),
    Range: describeScale(outcome.scale),
    "Mean sea level": describeRise(outcome.harmonics.z0 - z0Before, format),
  };

  return (
    <Section title="What changes">
      <Card testID="match-changes">
        {Object.entries(changes).map(([name, change]) => (
          <Spread key={name} accessible>
            <Text tone="quiet">{name}</Text>
            <Text variant="heading">{change}</Text>
          </Spread>
        ))}
      </Card>
    </Section>
  );
}

export function Trial({ outcome: { trial, wants }, format }: Props) {
  return (
    <Section title="How far from your table">
      <Card testID="match-trial">
        {trial ? (
          <>
            <Row>
              <Miss title="Before" miss={trial.before} tone="quiet" format={format} />
              <Miss title="After" miss={trial.after} tone="water" format={format} />
            </Row>
            <Text variant="detail" tone="quiet">
              On average, with each tide tried on a match made without it. Other days may be further
              out.
            </Text>
          </>
        ) : (
          <>
            <Text variant="heading">Too few tides to tell</Text>
            <Text variant="detail" tone="quiet">
              Any match passes close to two or three tides, even one that is wrong on other days.
            </Text>
          </>
        )}
        {wants && (
          <>
            <Divider />
            <Text>{MORE_TIDES[wants]}</Text>
          </>
        )}
        <Button kind="secondary" icon="edit" label="Add or change tides" onPress={goBack} />
      </Card>
    </Section>
  );
}

type MissProps = { title: string; miss: Difference; tone: Tone; format: TideFormat };

function Miss({ title, miss, tone, format }: MissProps) {
  return (
    <Column fill accessible>
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      <Text variant="title" tone={tone} maxScale={1}>
        {`${formatDuration(miss.minutes * MINUTE_MS)}\n${format.height(miss.metres)}`}
      </Text>
    </Column>
  );
}
