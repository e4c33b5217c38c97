import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { SeaCard } from "@/ui/sea/SeaCard";
import { CAUTIONS } from "../cautions";

export function CautionsScreen() {
  const [first, ...others] = CAUTIONS;

  return (
    <Screen title="Disclaimer">
      <ScrollBody>
        <SeaCard>
          <ListRow {...first} />
        </SeaCard>
        <CardList>
          {others.map((caution) => (
            <ListRow key={caution.title} {...caution} />
          ))}
        </CardList>
      </ScrollBody>
    </Screen>
  );
}
