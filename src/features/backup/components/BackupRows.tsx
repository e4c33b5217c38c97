import { router } from "expo-router";
import { useServices } from "@/services/services";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/overlays/Toasts";
import { useAction } from "@/ui/useAction";
import { exportBackup } from "../exportBackup";

export function BackupRows() {
  const { database, files } = useServices();
  const { run, isBusy } = useAction();

  const startExport = () =>
    run(async () => {
      if ((await exportBackup(database, files)) === "saved") showToast("Backup exported");
    }, "Export failed");

  return (
    <CardList>
      <ListRow
        icon="export"
        title="Export backup"
        detail="Save every port and note to a file"
        busy={isBusy}
        onPress={startExport}
      />
      <ListRow
        icon="import"
        title="Import backup"
        detail="Add ports and notes from a file"
        onPress={() => router.navigate("/settings/import")}
      />
    </CardList>
  );
}
