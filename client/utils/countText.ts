// The first use of a locale is slow enough to delay the first map, and small numbers need none.
export const numberText = (count: number) => (count < 1000 ? String(count) : count.toLocaleString("en-US"));

export const pluralize = (count: number, noun: string) =>
  `${numberText(count)} ${noun}${count === 1 ? "" : "s"}`;

/** Fits inside a map marker: 950, 1.2k, 48k, 1M. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [divisor, suffix] = count < 1_000_000 ? [1000, "k"] : [1_000_000, "M"];
  const scaled = count / divisor;
  return `${scaled < 10 ? Math.floor(scaled * 10) / 10 : Math.floor(scaled)}${suffix}`;
}
