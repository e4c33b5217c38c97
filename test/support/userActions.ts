import * as fc from "fast-check";
import { addNote, deleteNote, editNote } from "@/notes/noteActions";
import { readNoteIds } from "@/notes/noteQueries";
import { activatePort } from "@/ports/activePort";
import { fieldsOf } from "@/ports/port";
import { addPort, deletePort, editPort, resetPort, setWaterLevel } from "@/ports/portActions";
import { readPorts } from "@/ports/portQueries";
import { SEEDS } from "@/ports/seeds";
import { chooseAppearance, chooseUnit } from "@/preferences/settingsRow";
import { Refusal } from "@/text/Refusal";
import { toPlainDate } from "@/time/plainDate";
import { anyHarmonics, anyInstant } from "./arbitraries";

const awkwardWords = fc.constantFrom(
  "🌊👩‍👩‍👧🇳🇴",
  "\u202bميناء جدة\u202c",
  "נמל חיפה",
  `"it's" \\n`,
  "'); DROP TABLE notes;--",
  "<b>&amp;</script>",
  "$1 ?1 %s ${x}",
  "a\r\n\tb\u2028c",
  "\ufffd",
  "null",
  "007",
);

const anyText = (padding) => {
  const anything = fc.string({ unit: "binary", maxLength: padding });
  return fc.tuple(anything, awkwardWords, anything).map((parts) => parts.join(""));
};

const anyNumber = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

const anyPlace = fc.record({
  name: anyText(8),
  lat: anyNumber(90),
  lon: anyNumber(180),
  tzOffsetMin: fc.integer({ min: -720, max: 840 }),
  timeZone: fc.constantFrom(null, "Europe/London", "America/Argentina/Ushuaia", "Etc/GMT+5"),
});

const anyPortFields = fc.tuple(anyPlace, anyHarmonics).map((parts) => Object.assign({}, ...parts));

const anyNoteFields = fc.record({
  text: anyText(200),
  forDate: fc.option(anyInstant.map((timeMs) => toPlainDate(new Date(timeMs)))),
});

/** An action on a port and a note that are picked from those that exist when it runs. */
export function action(name, anyValue, run) {
  return fc.record({ pick: fc.nat(999), value: anyValue }).map(({ pick, value }) => ({
    toString: () => `${name} ${pick} ${fc.stringify(value)}`,

    async perform(store, context = {}) {
      const ports = await store.read(readPorts);
      const noteIds = await store.read(readNoteIds);
      const port = ports.at(-1 - (pick % ports.length));
      const noteId = noteIds[pick % noteIds.length] ?? "none";
      try {
        await run(store, { ...context, port, noteId, value });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    },
  }));
}

export const nothing = fc.constant(null);

/** Anything that a user can do to ports, notes and settings. */
export const anyEdit = fc.oneof(
  action("add port", anyPortFields, (store, { value }) => addPort(store, { fields: value })),
  action("add station", fc.constantFrom(...SEEDS), (store, { value }) =>
    addPort(store, { fields: fieldsOf(value), station: value }),
  ),
  action("edit port", fc.oneof(anyPlace, anyHarmonics), (store, { port, value }) =>
    editPort(store, port.id, { fields: { ...fieldsOf(port), ...value } }),
  ),
  action("reset port", nothing, (store, { port }) => resetPort(store, port.id)),
  action("delete port", nothing, (store, { port }) => deletePort(store, port.id)),
  action("activate port", nothing, (store, { port }) => activatePort(store, port.id)),
  action("set level", fc.option(anyNumber(100)), (store, { port, value }) =>
    setWaterLevel(store, port.id, value),
  ),
  {
    weight: 3,
    arbitrary: action("add note", anyNoteFields, (store, { port, value }) =>
      addNote(store, port.id, value),
    ),
  },
  action("edit note", anyNoteFields, (store, { noteId, value }) => editNote(store, noteId, value)),
  action("delete note", nothing, (store, { noteId }) => deleteNote(store, noteId)),
  action("unit", fc.constantFrom("m", "ft"), (store, { value }) => chooseUnit(store, value)),
  action("appearance", fc.constantFrom("system", "light", "dark", "red"), (store, { value }) =>
    chooseAppearance(store, value),
  ),
);
