/** Why a pasted table is refused, in words for the user. */
export class TableFault extends Error {
  constructor(line: number | null, cause: string) {
    super(line === null ? cause : `Line ${line}: ${cause}`);
  }
}
