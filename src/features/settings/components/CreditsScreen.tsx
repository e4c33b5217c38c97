import { ZONE_DATA_VERSION } from "@/core/time/zones";
import { CREDITS, type Credit } from "@/features/ports/seeds";
import { Card } from "@/ui/Card";
import { Spread } from "@/ui/Flex";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const OTHER_DATA: Credit[] = [
  {
    source: "GeoNames",
    licence: "CC BY 4.0",
    attribution:
      "Towns and place names come from GeoNames, with positions rounded and some names shortened. The coastline used to choose them is Natural Earth's, which is in the public domain.",
    links: ["geonames.org", "creativecommons.org/licenses/by/4.0"],
  },
  {
    source: "OpenStreetMap",
    licence: "ODbL",
    attribution:
      "Each town's time zone comes from timezone-boundary-builder, © OpenStreetMap contributors, under the Open Database License.",
    links: ["openstreetmap.org/copyright"],
  },
  {
    source: "IANA",
    licence: "Public domain",
    attribution: `Clocks and summer time follow release ${ZONE_DATA_VERSION} of the IANA time zone database.`,
    links: ["iana.org/time-zones"],
  },
];

export function CreditsScreen() {
  return (
    <Screen title="Credits">
      <ScrollBody>
        <Section
          title="Tides"
          detail="Ebbmark cuts each station to ten constituents and rounds them. It fits its own for NOAA's subordinate stations and for some gauges in shallow water. A station's page says which."
        >
          {CREDITS.map((credit) => (
            <SourceCredit key={credit.source} {...credit} />
          ))}
        </Section>
        <Section title="Places and clocks">
          {OTHER_DATA.map((credit) => (
            <SourceCredit key={credit.source} {...credit} />
          ))}
        </Section>
        <Section title="Also in Ebbmark">
          <Card>
            <Text variant="detail">
              Sun times come from SunCalc (BSD 2-Clause). The typeface is Inter (SIL Open Font
              License), and the icons on Android are Material Symbols (Apache 2.0).
            </Text>
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const ZERO_WIDTH_SPACE = "\u200b";

function SourceCredit({ source, licence, attribution, links }: Credit) {
  return (
    <Card>
      <Spread>
        <Text role="heading" aria-level={3} variant="strong">
          {source}
        </Text>
        <Text variant="detail" tone="quiet">
          {licence}
        </Text>
      </Spread>
      <Text variant="detail">{attribution}</Text>
      <Text variant="detail" tone="quiet">
        {/* An address too long for the line breaks after a slash, and not inside a word. */}
        {links.join("\n").replaceAll("/", `/${ZERO_WIDTH_SPACE}`)}
      </Text>
    </Card>
  );
}
