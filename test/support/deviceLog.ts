const print = console.error;
let entries = [];

// Many tests cause failures on purpose, so the app's entries are collected. React's still print.
beforeEach(() => {
  entries = [];
  jest
    .spyOn(console, "error")
    .mockImplementation((...parts) =>
      parts.length === 1 ? entries.push(parts[0]) : print(...parts),
    );
});

/** What the app has logged during this test. */
export function deviceLog() {
  return entries.join("\n");
}
