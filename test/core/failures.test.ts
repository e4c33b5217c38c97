import { describeFailure, logFailure, Refusal } from "@/core/failures";
import { deviceLog } from "../support/deviceLog";

test.each([
  ['JSON Parse error: "Launch at Ann\'s slip"', "Error: JSON Parse error: …"],
  ["The file “Ann.json” couldn’t be opened", "Error: The file … couldn’t be opened"],
  ["Can't write content://documents/Ann's boat/a.json", "Error: Can't write …"],
  ["No such file: /storage/Ann's boat/a.json", "Error: No such file: …"],
  ["disk I/O error", "Error: disk I/O error"],
])("the failure %s is described without users' text", (message, described) => {
  expect(describeFailure(new Error(message))).toBe(described);
});

test("a failure is logged with its cause and where it was thrown, and a refusal is not", () => {
  logFailure("Couldn't save", new Refusal("Name can't be empty"));
  expect(deviceLog()).toBe("");

  logFailure("Couldn't save", new Error("Rejected", { cause: new RangeError("disk full") }));
  expect(deviceLog()).toMatch(
    /^Couldn't save\nError: Rejected\nCaused by RangeError: disk full\n +at /,
  );
});
