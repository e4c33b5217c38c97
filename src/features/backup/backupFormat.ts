import { z } from "zod/v3";
import { numberRule, textRule } from "@/core/text/fieldRules";
import { HEIGHT_UNITS } from "@/core/tides/heights";
import { noteFieldsSchema, type Note } from "@/features/notes/note";
import { fromStored, type StoredPort } from "@/features/ports/portQueries";
import {
  constituentListRule,
  constituentRules,
  portFieldsSchema,
  portRules,
} from "@/features/ports/portRules";
import { APPEARANCES } from "@/ui/theme";

export const BACKUP_VERSION = 1;

/** What a decoder leaves in place of bytes that aren't UTF-8. An export writes it escaped. */
export const REPLACEMENT_CHARACTER = "\ufffd";

const KEY_LIMIT = 200;

// Fields that no form shows are called by their key, which is what a reader of the file sees.
const keyRule = (key: string) => textRule(`"${key}"`, KEY_LIMIT);
const flagRule = (key: string) => z.boolean({ message: `"${key}" must be true or false` });

const recordRule = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, { message: "Its details are missing" });

/** An instant with any offset, brought to UTC with milliseconds so that stamps compare as text. */
function instantRule(key: string) {
  const message = `"${key}" must be a time with its zone, such as 2027-01-18T09:30:00Z`;
  return (
    z
      .string({ message })
      // Other programs write a space for the T, and +0100 for +01:00.
      .transform((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
      .pipe(
        z
          .string()
          .datetime({ offset: true, message })
          .refine((text) => !Number.isNaN(Date.parse(text)), message),
      )
      .transform((text) => new Date(text).toISOString())
      // Each later edit adds to a stamp, which must keep its four-digit year.
      .refine(
        (stamp) => stamp > "0000" && stamp < "9999",
        `"${key}" must be a time before the year 9999`,
      )
  );
}

// A missing timeZone, datum or stationId stays undefined, since null would mean "has none".
export const backupPortSchema = recordRule({
  ...portFieldsSchema.shape,
  constituents: constituentListRule(recordRule(constituentRules)),
  id: keyRule("id"),
  timeZone: portRules.timeZone.optional(),
  datum: keyRule("datum").nullish(),
  stationId: keyRule("stationId").nullish(),
  markHeight: portRules.level.shape.height.nullable().default(null),
  markSide: portRules.level.shape.side.default("above"),
  markUpdatedAt: instantRule("markUpdatedAt").nullish(),
  isBundled: flagRule("isBundled"),
  isCalibrated: flagRule("isCalibrated"),
  seedKey: keyRule("seedKey")
    .transform((key) => key.toLowerCase())
    .nullable()
    .default(null),
  sortOrder: numberRule('"sortOrder"').int('"sortOrder" must be a whole number'),
  createdAt: instantRule("createdAt"),
  updatedAt: instantRule("updatedAt"),
} satisfies Record<keyof StoredPort, z.ZodType>)
  .refine(
    ({ isBundled, seedKey }) => isBundled === (seedKey !== null),
    'A bundled port must have a "seedKey", and a custom port must have none',
  )
  // Release 1.0 wrote one stamp for a port and its level.
  .transform(({ markUpdatedAt, ...port }) =>
    fromStored({
      ...port,
      hasOneStamp: markUpdatedAt === undefined,
      markUpdatedAt: markUpdatedAt ?? (port.markHeight === null ? null : port.updatedAt),
    }),
  );

export const backupNoteSchema = recordRule({
  id: keyRule("id"),
  portId: keyRule("portId"),
  text: noteFieldsSchema.shape.text,
  forDate: noteFieldsSchema.shape.forDate.default(null),
  createdAt: instantRule("createdAt"),
  updatedAt: instantRule("updatedAt"),
});

/** The file around its ports and notes, which are checked one at a time. */
export const envelopeSchema = z.object({
  version: z.custom<typeof BACKUP_VERSION>(
    (version) => version === BACKUP_VERSION,
    `"version" must be the number ${BACKUP_VERSION}`,
  ),
  exportedAt: instantRule("exportedAt"),
  ports: z.array(z.unknown(), { message: "The list of ports is missing" }),
  notes: z.array(z.unknown(), { message: "The list of notes is missing" }),
  settings: z.object(
    {
      unit: z.enum(HEIGHT_UNITS, { message: `Unit must be ${HEIGHT_UNITS.join(" or ")}` }),
      activePortId: keyRule("activePortId").nullable().default(null),
      appearance: z
        .enum(APPEARANCES, { message: `Appearance must be one of ${APPEARANCES.join(", ")}` })
        .optional(),
    },
    { message: "The settings are missing" },
  ),
});

export type BackupPort = z.output<typeof backupPortSchema>;

/** A backup that has passed every check that needs no database. */
export type Backup = Omit<z.output<typeof envelopeSchema>, "ports" | "notes"> & {
  ports: BackupPort[];
  notes: Note[];
};
