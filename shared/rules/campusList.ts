/** The poster of every deal that came from a spreadsheet. Nobody can sign in as it, and it earns nothing. */
export const CAMPUS_LIST = {
  id: "00000000-0000-4000-8000-000000000001",
  displayName: "Campus list",
} as const;

export const isImported = ({ poster }: { poster: { id: string } }) => poster.id === CAMPUS_LIST.id;
