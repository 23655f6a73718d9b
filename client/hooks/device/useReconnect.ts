import NetInfo from "@react-native-community/netinfo";
import { serviceApi } from "@student-deals/shared/contracts/service";
import { useEffect, useEffectEvent } from "react";

import { call } from "@/api/call";
import { timing } from "@/config";
import { setUnreachable, useConnection, useUnreachable } from "@/stores/connection";

// Only our own server counts as being online; NetInfo would otherwise ping an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

// The call's own outcome sets or clears the offline state.
const probe = () => void call(serviceApi.health).catch(() => undefined);

/** Notices a lost connection, and keeps trying until any call succeeds. */
export function useReconnect(onReconnected: () => void): void {
  const unreachable = useUnreachable();
  const notify = useEffectEvent(onReconnected);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setUnreachable(true);
        else if (useConnection.getState().unreachable) probe();
      }),
    [],
  );

  useEffect(() => {
    if (!unreachable) return;
    const timer = setInterval(probe, timing.reconnectMs);
    return () => clearInterval(timer);
  }, [unreachable]);

  useEffect(
    () =>
      useConnection.subscribe((current, previous) => {
        if (previous.unreachable && !current.unreachable) notify();
      }),
    [],
  );
}
