import { fromFieldText } from "@/core/text/fieldRules";
import { draftSchema } from "@/features/editor/draft";
import { constituentRules, portFieldsSchema, portRules } from "@/features/ports/portRules";
import { solarCove } from "../../support/samples";

const rules = { ...constituentRules, ...portRules };

/** The value that a rule gives, or its first complaint. */
function verdict(rule, input) {
  const { data, error } = rule.safeParse(input);
  return error ? error.issues[0].message : data;
}

test.each([
  ["z0", "1,25", 1.25],
  ["z0", "−0.5", -0.5],
  ["z0", " - 1 . 5 ", -1.5],
  ["z0", "", "Z0 must be a number"],
  ["z0", "  ", "Z0 must be a number"],
  ["z0", "1.2abc", "Z0 must be a number"],
  ["z0", "-100", -100],
  ["z0", "100.01", "Z0 must be from −100 to 100 m"],
  ["lat", "90", 90],
  ["lat", "-90.1", "Latitude must be from −90 to 90"],
  ["lon", "-180", -180],
  ["lon", "180.1", "Longitude must be from −180 to 180"],
  ["tzOffsetMin", "-720", -720],
  ["tzOffsetMin", "840", 840],
  ["tzOffsetMin", "841", "Offset must be from −720 to 840 minutes"],
  ["tzOffsetMin", "5.5", "Offset must be a whole number of minutes"],
  ["amplitude", "0", 0],
  ["amplitude", "20", 20],
  ["amplitude", "−1", "Amplitude must be 0 or more"],
  ["amplitude", "20.1", "Amplitude must be 20 m or less"],
  ["phaseDeg", "359.99", 359.99],
  ["phaseDeg", "-1", "Phase must be 0 or more"],
  ["phaseDeg", "360", "Phase must be below 360. For 360, enter 0"],
])("%s typed as %j gives %j", (field, text, expected) => {
  expect(verdict(fromFieldText(rules[field]), text)).toBe(expected);
});

test("a name's length counts code points, after trimming and dropping NULs", () => {
  expect(verdict(portRules.name, ` \0${"🌊".repeat(40)}\0 `)).toBe("🌊".repeat(40));
  expect(verdict(portRules.name, "🌊".repeat(41))).toBe("Name must be 40 characters or fewer");
  expect(verdict(portRules.name, " \0 ")).toBe("Name can't be empty");
});

test("each constituent appears once, and none at all is allowed", () => {
  const [wave] = solarCove.constituents;
  const check = (constituents) => verdict(portFieldsSchema, { ...solarCove, constituents });

  expect(check([wave, wave])).toBe("S2 is listed twice");
  expect(check([])).toEqual({ ...solarCove, constituents: [] });
});

test.each(["\u200b", "\u2060 \u200e", "\u3164", "\u2800", "\u00ad\ufe0f", "\u0007"])(
  "a name of %j is refused in the editor, but not in an old backup",
  (name) => {
    expect(verdict(draftSchema.shape.name, name)).toBe("Name can't be empty");
    expect(verdict(portRules.name, name)).toBe(name);
  },
);

test.each(["👩\u200d✈\ufe0f", "بندر\u200cعباس"])("the joiners within %j are kept", (name) => {
  expect(verdict(draftSchema.shape.name, name)).toBe(name);
});
