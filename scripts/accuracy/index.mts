import { join, resolve } from "node:path";
import { reportCatalogue } from "./catalogue";
import { requirePath } from "./csv";
import { reportHarbours } from "./harbours";
import { reportMatch } from "./match";
import { reportSky } from "./sky";
import { reportTides } from "./tides";

try {
  const [argument] = process.argv.slice(2);
  if (!argument) throw new Error("Name the folder of official tables: npm run accuracy -- FOLDER");

  // npm moves to the project's root, and keeps the folder that it was called from in INIT_CWD.
  const folder = requirePath(resolve(process.env.INIT_CWD ?? "", argument));
  reportTides(join(folder, "tides"));
  reportHarbours(join(folder, "harbours"));
  reportCatalogue();
  reportMatch(folder);
  reportSky(join(folder, "sky"));
} catch (error) {
  console.error(`${String(error)}\ndocs/tide-model.md describes the files.`);
  process.exitCode = 1;
}
