/** Lets any value's fields be read, for errors whose shape is up to a library. */
export const fieldsOf = (value: unknown) => Object(value) as Record<string, unknown>;
