import { Cautions } from "@/features/disclaimer/components/Cautions";
import { useActivePort } from "@/features/ports/activePort";
import { describeCredit, formatPosition } from "@/features/ports/portText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";

export function AboutScreen() {
  const port = useActivePort();

  return (
    <Screen title="About these tides" subtitle={port.name}>
      <ScrollBody>
        <CardList>
          <ListRow
            icon="place"
            title={formatPosition(port)}
            detail={describeCredit(port.stationId)}
          />
        </CardList>
        <Cautions />
      </ScrollBody>
    </Screen>
  );
}
