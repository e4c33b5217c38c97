import * as fc from "fast-check";
import { distanceKm } from "@/core/geo";
import { createFinder } from "@/features/search/finder";
import { describeCourse, describeWhere } from "@/features/search/placeText";
import { listStations } from "@/features/stations/catalogue";

const stations = listStations();
const { findPlaces } = createFinder(stations);
const anyStation = fc.nat(stations.length - 1).map((index) => stations[index]);

const inFull = (place) => [place.name, describeWhere(place)].filter(Boolean).join(", ");
const rowsOf = ({ opened, others }) => [...(opened?.rows ?? []), ...others.rows];
const namesIn = (rows) => rows.map(({ place }) => place.name);

function first(query, homeCountry = null) {
  const { opened, others } = findPlaces(query, homeCountry);
  return inFull((opened ?? others.rows[0]).place);
}

const DOVER_KENT = "Dover, Kent, England, United Kingdom";
const DOVER_NEW_HAMPSHIRE = "Dover, Strafford County, New Hampshire, United States";
const LYME_REGIS = "Lyme Regis, Dorset, England, United Kingdom";

describe("a town", () => {
  test.each([
    ["Lyme Regis", /^West Bay Harbour/, 15],
    ["Newquay", /^Port Isaac/, 30],
    ["Cowes", /^Portsmouth/, 15],
    ["Poole", /^Bournemouth/, 10],
    ["Tenby", /^Milford Haven/, 30],
    ["Falmouth (Cornwall)", /^Newlyn/, 40],
    ["Noosa", /^Mooloolaba/, 35],
    ["Bondi", /Fort Denison/, 10],
    ["Byron Bay", /^Brunswick Heads/, 15],
    ["Cannon Beach", /^Nehalem/, 20],
    ["Marblehead", /Salem/, 5],
    ["Gig Harbor", /^Gig Harbor/, 2],
    ["Destin", /^Destin/, 2],
    ["Malibu", /^Santa Monica/, 30],
  ])("%s leads to %s, within %d km", (query, name, km) => {
    const [nearest] = findPlaces(query, null).opened.rows;

    expect(nearest.place.name).toMatch(name);
    expect(nearest.course.km).toBeLessThan(km);
  });

  test("says how far each station is, and which way, in the user's units", () => {
    const [{ course }] = findPlaces("lyme regis", null).opened.rows;

    expect(describeCourse(course, "m")).toBe("12 km east");
    expect(describeCourse(course, "ft")).toBe("7 miles east");
    expect(describeCourse({ ...course, km: 0.4 }, "ft")).toBe("Close by");
  });

  test("that isn't the best match opens when it is chosen", () => {
    const { rows } = findPlaces("falmouth", "GB").others;
    const { place } = rows.find((row) => inFull(row.place).includes("Maine"));
    const { opened, others } = findPlaces("falmouth", "GB", place);

    expect(describeWhere(opened.rows[0].place)).toBe("Maine, United States");
    expect(inFull(others.rows[0].place)).toMatch("Cornwall");
  });

  test("with a station of its own name is listed once, as the station", () => {
    const inNewHampshire = rowsOf(findPlaces("dover", "GB")).filter(({ place }) =>
      /^Dover,.*New Hampshire/.test(inFull(place)),
    );
    expect(inNewHampshire.map(({ place }) => place.kind)).toEqual(["station"]);
  });
});

test("any position answers with the three nearest stations, nearest first", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);

  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const { rows } = findPlaces(`${lat}, ${lon}`, null).opened;
      const distances = stations.map((station) => distanceKm({ lat, lon }, station));

      expect(rows.map(({ course }) => course.km)).toEqual(
        distances.sort((a, b) => a - b).slice(0, 3),
      );
    }),
    { numRuns: 25 },
  );
});

describe("an area", () => {
  test("that is a county lists the stations by its towns", () => {
    const names = namesIn(findPlaces("dorset", null).opened.rows);

    expect(names).toEqual(expect.arrayContaining(["West Bay Harbour", "Weymouth"]));
    expect(names).not.toContain("Portsmouth");
  });

  test("with no station lists the nearest", () => {
    expect(findPlaces("ceredigion", null).opened.rows.map(({ course }) => course.km > 10)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test("with many stations lists 50, and counts them all", () => {
    const { rows, total } = findPlaces("japan", null).opened;

    expect(rows).toHaveLength(50);
    expect(total).toBe(stations.filter(({ country }) => country === "Japan").length);
  });

  test("stays closed while its stations would hide a namesake", () => {
    const { opened, others } = findPlaces("new york", null);

    expect(opened).toBeUndefined();
    expect(namesIn(others.rows.slice(0, 4))).toEqual(
      expect.arrayContaining(["New York", "New York City"]),
    );
  });
});

describe("ranking", () => {
  test.each([
    ["dover england", DOVER_KENT],
    ["  England,DOVER! ", DOVER_KENT],
    ["Dover, U.K.", DOVER_KENT],
    ["dover nh", DOVER_NEW_HAMPSHIRE],
    ["dover new ham", DOVER_NEW_HAMPSHIRE],
    ["newport ri", "Rhode Island"],
    ["victoria bc", "British Columbia"],
    ["san fran", "San Francisco, California"],
    ["tromso", "Tromsø, Troms, Norway"],
    ["Büsum", "Büsum, Schleswig-Holstein, Germany"],
    ["bar harbour", "Bar Harbor"],
    ["st malo", "Saint-Malo"],
    ["Saint Ives cornwall", "St Ives"],
    ["mt maunganui", "Mount Maunganui"],
    ["lymeregis", LYME_REGIS],
    ["marble head", "Marblehead"],
    ["tenby harbour", "Tenby"],
    ["wales", "Wales, United Kingdom"],
  ])("%p finds %s, with no guess", (query, expected) => {
    expect(first(query)).toMatch(expected);
    expect(findPlaces(query, null).isGuess).toBe(false);
  });

  test("puts an exact name before the user's country, and that before size", () => {
    expect(first("bondi", "GB")).toMatch(/^Bondi, New South Wales/);
    expect(first("portland", null)).toMatch("Oregon");
    expect(first("portland", "GB")).toMatch("Dorset");
    expect(first("portland", "AU")).toMatch("Victoria");
    expect(first("poole", "US")).toMatch("England");
  });

  test("forgives any one typo, and calls it a guess", () => {
    const name = "lymeregis";
    const typos = [...name].flatMap((letter, at) => {
      const [before, after] = [name.slice(0, at), name.slice(at + 1)];
      const changes = [`x${after}`, `x${letter}${after}`];
      if (after) changes.push(after, after[0] + letter + after.slice(1));
      return changes.map((change) => before + change);
    });

    expect(typos.filter((typo) => first(typo) !== LYME_REGIS)).toEqual([]);
    expect(typos.filter((typo) => !findPlaces(typo, null).isGuess)).toEqual([]);
    expect(first("falmoth cornwall")).toMatch("Falmouth, Cornwall");
  });

  test("guesses by the first words where the rest match nothing", () => {
    expect(first("lyme regis cobb")).toBe(LYME_REGIS);
    expect(findPlaces("lyme regis cobb", null).isGuess).toBe(true);
  });

  test("names the alias that matched", () => {
    const rows = rowsOf(findPlaces("santa catalina island", null));
    expect(rows.find(({ place }) => place.name === "Avalon").alias).toBe("Santa Catalina Island");
  });
});

test.each(["", " ", "a", ".*(", "東京", "constructor", "lxmeregxs", "91, 10"])(
  "%p finds nothing",
  (query) => {
    expect(rowsOf(findPlaces(query, null))).toHaveLength(0);
  },
);

test("any station is found by its name and place, in either order and any case", () => {
  fc.assert(
    fc.property(anyStation, fc.boolean(), ({ stationId, name, region, country }, isNameFirst) => {
      const query = isNameFirst ? `${name}, ${region}, ${country}` : `${country} ${region} ${name}`;
      const rows = rowsOf(findPlaces(query.toUpperCase(), null));

      expect(rows.map(({ place }) => place.stationId)).toContain(stationId);
    }),
  );
});

test("any text gets an answer that lists nothing twice", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: "binary" }), fc.stringMatching(/^[aenost ]{2,8}$/)),
      (query) => {
        const places = rowsOf(findPlaces(query, "GB")).map(({ place }) => place);
        expect(new Set(places).size).toBe(places.length);
      },
    ),
  );
});
