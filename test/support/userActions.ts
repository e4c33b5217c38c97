import * as fc from "fast-check";
import { Refusal } from "@/core/failures";
import { toPlainDate } from "@/core/time/plainDate";
import { addNote, deleteNote, editNote } from "@/features/notes/noteActions";
import { readAllNotes } from "@/features/notes/noteQueries";
import { activatePort } from "@/features/ports/activePort";
import { fieldsOf } from "@/features/ports/port";
import {
  addPort,
  deletePort,
  editPort,
  movePortToTop,
  resetPort,
  setWaterLevel,
} from "@/features/ports/portActions";
import { readPorts } from "@/features/ports/portQueries";
import { SEEDS } from "@/features/ports/seeds";
import { chooseAppearance, chooseUnit } from "@/features/settings/settingsRow";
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

const anyLevel = fc.record({ height: anyNumber(100), side: fc.constantFrom("above", "below") });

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

    async perform(database, context = {}) {
      const ports = await database.read(readPorts);
      const notes = await database.read(readAllNotes);
      const port = ports.at(-1 - (pick % ports.length));
      const noteId = notes[pick % notes.length]?.id ?? "none";
      try {
        await run(database, { ...context, port, noteId, value });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    },
  }));
}

export const nothing = fc.constant(null);

export const anyMove = action("move port", nothing, (database, { port }) =>
  movePortToTop(database, port.id),
);

/** Anything else that a user can do to ports, notes and settings. */
export const anyEdit = fc.oneof(
  action("add port", anyPortFields, (database, { value }) => addPort(database, { fields: value })),
  action("add station", fc.constantFrom(...SEEDS), (database, { value }) =>
    addPort(database, { fields: fieldsOf(value), station: value }),
  ),
  action("edit port", fc.oneof(anyPlace, anyHarmonics), (database, { port, value }) =>
    editPort(database, port.id, { fields: { ...fieldsOf(port), ...value } }),
  ),
  action("reset port", nothing, (database, { port }) => resetPort(database, port.id)),
  action("delete port", nothing, (database, { port }) => deletePort(database, port.id)),
  action("activate port", nothing, (database, { port }) => activatePort(database, port.id)),
  action("set level", fc.option(anyLevel), (database, { port, value }) =>
    setWaterLevel(database, port.id, value),
  ),
  {
    weight: 3,
    arbitrary: action("add note", anyNoteFields, (database, { port, value }) =>
      addNote(database, port.id, value),
    ),
  },
  action("edit note", anyNoteFields, (database, { noteId, value }) =>
    editNote(database, noteId, value),
  ),
  action("delete note", nothing, (database, { noteId }) => deleteNote(database, noteId)),
  action("unit", fc.constantFrom("m", "ft"), (database, { value }) => chooseUnit(database, value)),
  action("appearance", fc.constantFrom("system", "light", "dark", "red"), (database, { value }) =>
    chooseAppearance(database, value),
  ),
);
