import { create, isAxiosError, isCancel } from "axios";

import { timing } from "@/config";
import { serverUrl } from "@/services/serverUrl";
import { closeAccount, useAccount } from "@/stores/account";
import { setUnreachable } from "@/stores/connection";
import { setAccountMarksAside, useMarks } from "@/stores/marks";
import { showToast } from "@/stores/overlays";

import { apiErrorFrom } from "./errors";

export const http = create({ baseURL: serverUrl, timeout: timing.callTimeoutMs });

export function identityHeaders(): Record<string, string> {
  const { token } = useAccount.getState();
  if (token) return { Authorization: `Bearer ${token}` };
  const { deviceId } = useMarks.getState();
  return deviceId ? { "X-Device-Id": deviceId } : {};
}

http.interceptors.request.use(
  (request) => {
    request.headers.set(identityHeaders());
    return request;
  },
  null,
  // The identity is read when the call is made, not a moment later when it may have changed.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    setUnreachable(false);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const failure = apiErrorFrom(error.response);
    setUnreachable(failure.status === null);
    const sentToken = error.config?.headers.Authorization;
    const { user } = useAccount.getState();
    if (failure.status === 401 && user && sentToken === identityHeaders().Authorization) {
      setAccountMarksAside(user.id);
      closeAccount();
      showToast({ message: "Your sign-in has ended. Your saved deals are still on this device." });
    }
    throw failure;
  },
);
