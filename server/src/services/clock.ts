/** The one source of the time. SQL is handed its reading and never calls `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const after = (time: Date, ms: number) => new Date(time.getTime() + ms);
