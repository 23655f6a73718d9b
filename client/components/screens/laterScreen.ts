import * as screens from "./laterScreens";

export type LaterScreenName = keyof typeof screens;

/** A phone has the whole bundle already. */
export const laterScreen = (name: LaterScreenName) => screens[name];
export const loadScreensAhead = () => undefined;
