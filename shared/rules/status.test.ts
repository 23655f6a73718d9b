import { statusAt } from "./status";

const expiresAt = "2030-01-01T00:00:00.000Z";
const expiry = Date.parse(expiresAt);

test("a deal is expired from the very instant of its expiry", () => {
  expect(statusAt({ status: "active", expiresAt }, expiry - 1)).toBe("active");
  expect(statusAt({ status: "active", expiresAt }, expiry)).toBe("expired");
  expect(statusAt({ status: "active", expiresAt: null }, expiry)).toBe("active");
});

test("removal outranks expiry", () =>
  expect(statusAt({ status: "removed", expiresAt }, expiry)).toBe("removed"));
