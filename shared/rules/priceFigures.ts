/** A stretch of a title that names a price or a discount. */
export interface Figure {
  /** A `bonus` is free with a purchase. */
  kind: "price" | "discount" | "bonus";
  /** For a price. */
  cents: number;
  /** For a discount: "½ off", "$2 off", "BOGO". */
  label: string;
  start: number;
  end: number;
}

const MONEY =
  /\$ ?(\d*\.\d\d?|\d+)|(?<![\d.])(\d+(?:\.\d\d?)?) ?(?:\$(?!\d)|dollars?\b|bucks?\b)|(?<![\d$])(?:0?\.)?(\d\d?) ?(?:¢|c\b|cents?\b)/gi;

export function figuresIn(title: string): Figure[] {
  const figures: Figure[] = [];
  const add = (match: RegExpExecArray, kind: Figure["kind"], cents: number, label = "") =>
    figures.push({ kind, cents, label, start: match.index, end: match.index + match[0].length });
  for (const match of title.matchAll(MONEY)) {
    const cents = match[3] ? Number(match[3]) : Math.round(Number(match[1] ?? match[2]) * 100);
    const off = /^ ?off\b/i.exec(title.slice(match.index + match[0].length));
    if (off) {
      match[0] += off[0];
      add(match, "discount", 0, match[0]);
    } else if (!/\b(?:save|over|spend|was|add|with an?) $/i.test(title.slice(0, match.index)))
      add(match, "price", cents);
  }
  for (const match of title.matchAll(/(?:half|1\/2|½)[ -]?(?:off|priced?)/gi))
    add(match, "discount", 0, "½ off");
  for (const match of title.matchAll(/(\d+) ?% ?off/gi)) add(match, "discount", 0, `${match[1]}% off`);
  for (const match of title.matchAll(
    /\bbogo\b|buy (?:one|1)\b.*get (?:one|1)(?: free)?|\b(?:2|two)[ -]for[ -](?:1|one)\b/gi,
  ))
    add(match, "discount", 0, "BOGO");
  for (const match of title.matchAll(/(?<!-|gluten |dairy )\bfree\b/gi))
    add(match, /\b(?:buy|bogo|with an?y?)\b/i.test(title) ? "bonus" : "price", 0);
  return figures.sort((a, b) => a.start - b.start);
}
