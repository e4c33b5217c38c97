import { allStations, type Station as Gauge } from "@neaps/tide-database";
import { distance } from "geokdbush";
import { Refusal } from "@/core/failures";
import { markEstimated, type Station } from "@/features/ports/port";
import { isFromTicon } from "../gauges";

type Datum = Pick<Station, "datum" | "z0">;

const CHART_DATUM = "chart datum";

// The networks that set a gauge's zero at the chart datum, by the end of TICON's ids:
// "ticon/dover-dov-gbr-bodc", "ticon/wellington-071-nzl-uhslc_fd".
const ZEROED_ON_THE_CHART = /-(bodc|refmar|meds|bom|nzl-uhslc_\w+)$/;
const SAME_DATUM_KM = 4;
// A zero further than this from the computed datum is some other mark.
const ZERO_BELOW_COMPUTED = { least: -0.2, most: 0.6 };

// Brazil's datum is MLWS in name, but its tables count from about this far on towards LAT.
const BRAZIL_MLWS_TO_LAT = 2 / 3;

const zeroedRecords = allStations
  .filter(({ id, license }) => ZEROED_ON_THE_CHART.test(id) && license.commercial_use)
  .filter(({ datums_source }) => datums_source === "observed")
  .sort((first, second) => second.epoch!.end.localeCompare(first.epoch!.end));

/** The database's datum: an agency's own, or for TICON one that is worked out from the record. */
export function listedDatum(gauge: Gauge, name = gauge.chart_datum ?? ""): Datum {
  const { MSL: seaLevel, [name]: datumLevel } = gauge.datums;
  if (seaLevel === undefined || datumLevel === undefined) {
    throw new Refusal("Its datum is not known.");
  }
  return { datum: isFromTicon(gauge) ? markEstimated(name) : name, z0: seaLevel - datumLevel };
}

/** As near as the records allow to the datum of the local chart and tide table. */
export function chartDatum(gauge: Gauge): Datum {
  if (!isFromTicon(gauge)) return listedDatum(gauge);
  // Canada keeps a few gauges across the border, and the database gives them Canada's datum.
  if (gauge.country_code === "US") return listedDatum(gauge, "MLLW");
  if (gauge.country_code === "BR") return brazilianDatum(gauge);

  const computed = listedDatum(gauge);
  const z0 = meanAboveGaugeZero(gauge, computed.z0);
  return z0 === undefined ? computed : { datum: CHART_DATUM, z0 };
}

function brazilianDatum(gauge: Gauge): Datum {
  const springs = listedDatum(gauge, "MLWS").z0;
  const lowest = listedDatum(gauge, "LAT").z0;
  return {
    datum: markEstimated(CHART_DATUM),
    z0: springs + BRAZIL_MLWS_TO_LAT * (lowest - springs),
  };
}

/** From the harbour's latest record whose zero could be the chart datum. */
function meanAboveGaugeZero(gauge: Gauge, computedZ0: number): number | undefined {
  const { least, most } = ZERO_BELOW_COMPUTED;
  return zeroedRecords
    .filter(
      ({ longitude, latitude }) =>
        distance(gauge.longitude, gauge.latitude, longitude, latitude) <= SAME_DATUM_KM,
    )
    .map(({ datums }) => datums.MSL!)
    .find((z0) => z0 - computedZ0 >= least && z0 - computedZ0 <= most);
}
