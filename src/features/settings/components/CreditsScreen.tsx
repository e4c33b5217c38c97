import type { Port } from "@/features/ports/port";
import { readPorts } from "@/features/ports/portQueries";
import { creditFor, CREDITS, type Credit } from "@/features/ports/seeds";
import { useStored } from "@/services/useStored";
import { Card, Divider } from "@/ui/Card";
import { Loaded } from "@/ui/Loaded";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function CreditsScreen() {
  const ports = useStored(readPorts);

  return (
    <Screen title="Credits" subtitle="Where the tide constants come from">
      <Loaded what="your ports" from={ports}>
        {(loaded) => (
          <ScrollBody>
            {CREDITS.map((credit) => (
              <SourceCredit key={credit.source} credit={credit} ports={loaded} />
            ))}
            <Section title="Also in Ebbmark">
              <Card>
                <Text variant="detail" tone="quiet">
                  Each station is cut to ten constituents and rounded. Place names come from
                  GeoNames (CC BY 4.0). Sun times come from SunCalc (BSD 2-Clause). The typeface is
                  Inter (SIL Open Font License), and the icons on Android are Material Symbols
                  (Apache 2.0).
                </Text>
              </Card>
            </Section>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function SourceCredit({ credit, ports }: { credit: Credit; ports: Port[] }) {
  const credited = ports.filter(({ stationId }) => creditFor(stationId) === credit);

  return (
    <Section title={`${credit.source} · ${credit.licence}`}>
      <Card>
        <Text variant="detail" tone="quiet" selectable>
          {credit.attribution}
        </Text>
        {credited.length > 0 && <Divider />}
        {credited.map(({ id, name, stationId }) => (
          <Text key={id} variant="label">
            {name}
            <Text variant="detail" tone="quiet">{` · ${stationId}`}</Text>
          </Text>
        ))}
      </Card>
    </Section>
  );
}
