const MAX_REMEMBERED = 5000;

/** Deals repeat few words many times, and phones run this code without a JIT. */
export function memoized<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) {
      if (results.size >= MAX_REMEMBERED) results.clear();
      results.set(text, work(text));
    }
    return results.get(text) as Result;
  };
}
