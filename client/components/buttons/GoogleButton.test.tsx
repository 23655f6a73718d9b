import { createHash } from "node:crypto";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";

import { redirectSystemPath } from "@/app/+native-intent";

import { GoogleButton } from "./GoogleButton";

jest.mock("expo-application", () => ({ applicationId: "org.studentdeals.app" }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare" },
}));

const REDIRECT = "org.studentdeals.app:/oauthredirect";

// expo-auth-session runs for real. The browser and Google's token endpoint are stand-ins.
const browser = jest.mocked(openAuthSessionAsync);
const tokenEndpoint = jest.fn();
Object.defineProperty(globalThis, "fetch", { value: tokenEndpoint });

const comesBackWith = (answer: string) =>
  browser.mockImplementation(async (url, redirect) => ({
    type: "success",
    url: `${redirect}?state=${new URL(url).searchParams.get("state")}&${answer}`,
  }));
const answers = (body: object) =>
  tokenEndpoint.mockResolvedValue({ headers: new Map(), json: async () => body });

async function signIn(mayStart = true) {
  const outcome = { onToken: jest.fn(), onFailure: jest.fn() };
  render(<GoogleButton clientId="phone-client" busy={false} mayStart={() => mayStart} {...outcome} />);
  fireEvent.press(await screen.findByRole("button", { disabled: false }, { timeout: 30_000 }));
  await act(() => new Promise(setImmediate));
  expect(screen.getByRole("button")).not.toBeBusy();
  return { tokens: outcome.onToken.mock.calls.flat(), failures: outcome.onFailure.mock.calls.flat() };
}

beforeEach(() => jest.clearAllMocks());

test("exchanges the code, with its proof, for an ID token", async () => {
  comesBackWith("code=one-time");
  answers({ access_token: "access", id_token: "signed" });
  expect(await signIn()).toEqual({ tokens: ["signed"], failures: [] });

  const asked = Object.fromEntries(new URL(browser.mock.lastCall[0]).searchParams);
  expect(asked).toMatchObject({ client_id: "phone-client", redirect_uri: REDIRECT, response_type: "code" });
  expect(tokenEndpoint).toHaveBeenCalledTimes(1);
  const sent = Object.fromEntries(new URLSearchParams(tokenEndpoint.mock.lastCall[1].body));
  expect(sent).toMatchObject({ client_id: "phone-client", redirect_uri: REDIRECT, code: "one-time" });
  expect(createHash("sha256").update(sent.code_verifier).digest("base64url")).toBe(asked.code_challenge);
});

test.each([
  ["Google refuses", () => comesBackWith("error=access_denied")],
  ["the code is refused", () => answers({ error: "invalid_grant" })],
  ["the connection drops", () => tokenEndpoint.mockRejectedValue(new TypeError("Network request failed"))],
])("says so when %s", async (_, arrange) => {
  comesBackWith("code=one-time");
  arrange();
  const { tokens, failures } = await signIn();
  expect(tokens).toEqual([]);
  expect(failures.map(({ message }) => message)).toEqual([
    expect.stringMatching(/^Google sign-in didn't work/),
  ]);
});

test("closing the browser is no failure", async () => {
  browser.mockResolvedValue({ type: "cancel" });
  expect(await signIn()).toEqual({ tokens: [], failures: [] });
});

test("an incomplete form keeps Google closed", async () => {
  await signIn(false);
  expect(browser).not.toHaveBeenCalled();
});

test("the router leaves Google's link alone, and follows the app's own", () => {
  expect(redirectSystemPath({ path: `${REDIRECT}?code=one-time` })).toBeNull();
  expect(redirectSystemPath({ path: "studentdeals://deal/7" })).toBe("studentdeals://deal/7");
});
