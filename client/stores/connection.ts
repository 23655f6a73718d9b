import { create } from "zustand";

export const useConnection = create(() => ({ unreachable: false, slowCalls: 0 }));

export const useUnreachable = () => useConnection(({ unreachable }) => unreachable);

export const setUnreachable = (unreachable: boolean) => useConnection.setState({ unreachable });

export const countSlowCall = (change: 1 | -1) =>
  useConnection.setState(({ slowCalls }) => ({ slowCalls: slowCalls + change }));
