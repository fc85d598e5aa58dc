import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import type { Fixture } from "../support/fixture";

export function describeEmailRateLimits(fixture: Fixture) {
  function logIn(email: string, password: string) {
    return fixture.createClient().post("/auth/login", { email, password });
  }

  function failLogins(email: string, attemptCount: number) {
    return Promise.all(range(attemptCount).map(() => logIn(email, "wrong")));
  }

  function requestReset(email: string) {
    return fixture.createClient().post("/auth/password-reset", { email });
  }

  describe("rate limits per email", () => {
    test("ten failed logins block that email in any case, and no other", async () => {
      const blocked = await fixture.createAccount();
      const other = await fixture.createAccount();

      await failLogins(blocked.email, 10);

      expect((await logIn(blocked.email.toUpperCase(), blocked.password)).code).toBe(
        "rate_limited",
      );
      expect((await logIn(other.email, other.password)).status).toBe(200);
    });

    test("a successful login clears the count", async () => {
      const { email, password } = await fixture.createAccount();
      await failLogins(email, 9);

      await logIn(email, password);

      expect((await logIn(email, password)).status).toBe(200);
    });

    test("a password reset clears the login limit", async () => {
      const { email } = await fixture.createAccount();
      await failLogins(email, 10);
      await requestReset(email);
      const [link] = /http\S+/.exec(fixture.server.sentMail.at(-1)!.text)!;

      await fetch(link, {
        method: "POST",
        body: new URLSearchParams({ password: "a new password" }),
      });

      expect((await logIn(email, "a new password")).status).toBe(200);
    });

    test("an email receives at most five reset links an hour", async () => {
      const { email } = await fixture.createAccount();

      await Promise.all(range(7).map(() => requestReset(email)));

      expect(fixture.server.sentMail.filter(({ to }) => to === email)).toHaveLength(5);
    });
  });
}
