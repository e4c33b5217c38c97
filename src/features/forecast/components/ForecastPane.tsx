import { ScrollBody } from "@/ui/ScrollBody";
import { ForecastTable } from "./ForecastTable";

/** Forecast without its screen, to stand beside Home on a tablet. It fills its parent's height. */
export function ForecastPane() {
  return (
    <ScrollBody>
      <ForecastTable />
    </ScrollBody>
  );
}
