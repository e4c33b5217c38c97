import { router } from "expo-router";
import { useServices } from "@/services/services";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/overlays/Toasts";
import { exportBackup } from "../exportBackup";
import { useLongAction } from "../hooks/useLongAction";
import { ProgressBar } from "./ProgressBar";

export function BackupRows() {
  const { database, files } = useServices();
  const { run, isBusy, progress } = useLongAction();

  const startExport = () =>
    run(async (onProgress) => {
      if ((await exportBackup(database, files, onProgress)) === "saved")
        showToast("Backup exported");
    }, "Export failed");

  return (
    <>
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
      {progress !== undefined && <ProgressBar label="Exporting" fraction={progress} />}
    </>
  );
}
