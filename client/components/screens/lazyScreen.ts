import * as screens from "./lazyScreens";

export type LazyScreenName = keyof typeof screens;

/** A phone has the whole bundle already. */
export const lazyScreen = (name: LazyScreenName) => screens[name];
export const preloadScreens = () => undefined;
