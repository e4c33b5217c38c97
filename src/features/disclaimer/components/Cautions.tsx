import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

export function Cautions() {
  return (
    <CardList>
      <ListRow
        icon="warning"
        title="Not for navigation"
        detail="Never use Ebbmark to navigate, or for any decision that safety depends on."
      />
      <ListRow
        icon="match"
        title="The constants are sample data"
        detail="Replace them with verified constants before you rely on them. Tides can be half an hour and 25 cm out, and more in places."
      />
      <ListRow
        icon="weather"
        title="The real sea differs"
        detail="Weather, surge, river flow and the moon's 18.6-year nodal cycle are not modelled."
      />
      <ListRow
        icon="level"
        title="Height is not depth"
        detail="Heights are measured from a datum, not from the seabed. And high water is not slack water: the current may still be running."
      />
    </CardList>
  );
}
