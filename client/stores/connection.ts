import { create } from "zustand";

export const useConnection = create(() => ({ unreachable: false, slowCalls: 0, busyUntil: 0 }));

export const useUnreachable = () => useConnection(({ unreachable }) => unreachable);

export const setUnreachable = (unreachable: boolean) => useConnection.setState({ unreachable });

export const countSlowCall = (change: 1 | -1) =>
  useConnection.setState(({ slowCalls }) => ({ slowCalls: slowCalls + change }));

export const noteBusyFor = (ms: number) => useConnection.setState({ busyUntil: Date.now() + ms });

/** The server has asked to be left alone for now, so only what the user does calls it. */
export const isServerBusy = () => Date.now() < useConnection.getState().busyUntil;
