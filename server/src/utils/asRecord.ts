/** Lets any value's fields be read, for errors whose shape is up to a library. */
export const asRecord = (value: unknown) => Object(value) as Record<string, unknown>;
