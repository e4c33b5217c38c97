type Rewrite = [RegExp, string];

// "Bangor Maine", "Halmstad Sjov", "Campeche Flotador": a state, an agency or a kind of sensor.
const TRAILING_LABEL =
  / (Ontario|Maine|North Carolina|Antarctica|Jersey|Fla|Ala|Miss|Wash|Wa|Nj|Sc|Ga|Va|Pq|Gro|Yuc|S Aus|USCGS|Nivel \w+|SSN|Sjov|OPW Station|Radar|Flotador)$/;

/** As in "Cooper R nr Goose Crk", and NOAA's "Minim Creek Ent." */
const AMERICAN_SHORTHAND: Rewrite[] = [
  [/(?<= )(R|Rv|Riv\.?)(?= |$)/g, "River"],
  [/\b(Crk|Ck\.?)(?= |$)/g, "Creek"],
  [/(?<= )(I\.|Isl?)(?= [a-z]|$)/g, "Island"],
  [/\bLk\b/g, "Lake"],
  [/\bPt\b\.?/g, "Point"],
  [/\bHbr\b\.?/g, "Harbor"],
  [/\bAnch\./g, "Anchorage"],
  [/\bEnt(r|rance)?\b\.?/g, "Entrance"],
  [/\b(S\.C\.L\. )?RR\b\.?/g, "Railroad"],
  [/\b(U\.?S\.? )?(Hwy\.?|Highway) |\bU\.?S\.? ?(?=\d)|\b(Sh|Sc|Ga|Nc) ?(?=\d)/gi, "Highway "],
  [/\bRt\b\.?/g, "Route"],
  [/\bRd\b/g, "Road"],
  [/\bAve\./g, "Avenue"],
  [/\bFt\b/g, "Fort"],
  [/\bFm(?= \d)/g, "FM"],
  [/\bI ?(?=\d)/g, "I-"],
  [/\bSta\b/g, "Station"],
  [/\b(USCG|C\.G\.|US Coast Guard)/g, "Coast Guard"],
  [/\b(ICWW?|Aiw|Giww)\b/g, "ICW"],
  [/\bUsgs /g, ""],
  [/(?<=\d )(N\.mi\.|Nm)/g, "nm"],
  [/(?<=\d )(Mi\.|Miles?)/g, "mi"],
  [/ nr /g, " near "],
  [/ a (?=[A-Z])/g, " at "],
  [/ (Ab|Abv|Above) /g, " above "],
  [/ (Bl|Blw|Below) /g, " below "],
  [/(?<=^|(at|near) )N\.? /g, "North "],
  [/(?<=^|(at|near) )S\.? /g, "South "],
];

export function dropLabel(name: string, regionCode = ""): string {
  // "Tofino BC"
  const trailingCode = new RegExp(` ${regionCode.split("-")[1] ?? ""}$`, "i");
  return name.replace(trailingCode, "").replace(TRAILING_LABEL, "");
}

export function spellOut(text: string): string {
  return (
    AMERICAN_SHORTHAND.reduce((spelt, [short, long]) => spelt.replace(short, long), text)
      // "the Narrows", "Mckay", "Nw of Grand Isle"
      .replace(/^[a-z]|(?<=\bMc)[a-z]|\b[NS][ew](?= of)/g, (letters) => letters.toUpperCase())
  );
}
