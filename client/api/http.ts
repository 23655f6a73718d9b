import { ACCOUNT_DELETED } from "@student-deals/shared/contracts/account";
import { create, isAxiosError, isCancel } from "axios";

import { timing } from "@/config";
import { serverUrl } from "@/services/serverUrl";
import { closeAccount, useAccount } from "@/stores/account";
import { noteBusyFor, setUnreachable } from "@/stores/connection";
import { eraseDeletedAccount } from "@/stores/eraseAccount";
import { setAccountMarksAside, useMarkStore } from "@/stores/marks";
import { showToast } from "@/stores/overlays";

import { type ApiError, apiErrorFrom } from "./errors";

export const http = create({ baseURL: serverUrl, timeout: timing.callTimeoutMs });

export function identityHeaders(): Record<string, string> {
  const { token } = useAccount.getState();
  if (token) return { Authorization: `Bearer ${token}` };
  const { deviceId } = useMarkStore.getState();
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

function endSession(accountId: string, { code }: ApiError): void {
  if (code === ACCOUNT_DELETED) {
    void eraseDeletedAccount();
    showToast({ message: "Your account and all its data are deleted." });
    return;
  }
  setAccountMarksAside(accountId);
  closeAccount();
  showToast({ message: "Your sign-in has ended. Your saved deals are still on this device." });
}

http.interceptors.response.use(null, (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const failure = apiErrorFrom(error.response);
  setUnreachable(failure.status === null);
  const retryAfterSeconds = Number(error.response?.headers["retry-after"]);
  if (failure.status === 503 && retryAfterSeconds > 0) noteBusyFor(retryAfterSeconds * 1000);
  const { user } = useAccount.getState();
  const isCurrentToken = error.config?.headers.Authorization === identityHeaders().Authorization;
  if (failure.status === 401 && user && isCurrentToken) endSession(user.id, failure);
  throw failure;
});
