import { checkBundle, describeSize } from "../../scripts/release-check/bundleChecks";

const interFile = (weight) => `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;

const clean = {
  platform: "ios",
  bytecodeBytes: 6_000_000,
  assetBytes: 1_250_000,
  sources: ["index.tsx", "node_modules/some-library/dev/index.js", interFile("400Regular")],
};
const faultsWith = (changes) =>
  checkBundle({ ...clean, ...changes }, ["400Regular"]).flatMap((check) => check.faults);

test("passes a bundle at the size limit, whatever a library calls its own folders", () => {
  expect(faultsWith({})).toEqual([]);
  expect(describeSize(clean)).toBe("ios: 6.00 MB of bytecode; 1.25 MB of assets");
});

test.each(["dev/fakeStore.ts", "test/fixtures/backup.json", "e2e/app.ts"])("refuses %s", (path) => {
  expect(faultsWith({ sources: [...clean.sources, path] })).toEqual([`it holds ${path}`]);
});

test.each(["900Black", "400Regular_Italic"])("refuses the unused Inter %s", (weight) => {
  const sources = [...clean.sources, interFile(weight)];
  expect(faultsWith({ sources })).toEqual([`it ships ${weight}`]);
});

test("refuses a source map whose paths don't start at the project's root", () => {
  const sources = ["ebbmark/index.tsx", "ebbmark/dev/fakeStore.ts"];
  expect(faultsWith({ sources })).toEqual(["its source map lacks index.tsx"]);
});

test("refuses bytecode over the limit", () => {
  expect(faultsWith({ bytecodeBytes: 6_010_000 })).toEqual(["it is 6.01 MB"]);
});

test("without bytecode, says that the size was skipped and doesn't pass it", () => {
  const bundle = { ...clean, bytecodeBytes: null };
  const promises = checkBundle(bundle, []).map((check) => check.promise);

  expect(describeSize(bundle)).toContain("skipped");
  expect(promises.join()).not.toContain("bytecode");
});
