import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { useEditor } from "../hooks/useEditor";

export function FillChoices() {
  const { open } = useEditor();

  return (
    <CardList>
      <ListRow
        icon="search"
        title="Find a station"
        detail="Fill every field from a tide gauge"
        onPress={() => open("station")}
      />
      <ListRow
        icon="match"
        title="Match my tide table"
        detail="Tune it to tides that you trust"
        onPress={() => open("match")}
      />
      <ListRow
        icon="paste"
        title="Paste constants"
        detail="From a web page or a spreadsheet"
        onPress={() => open("paste")}
      />
    </CardList>
  );
}
