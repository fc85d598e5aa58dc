import { describe, expect, test } from "vitest";

import { RESET_TOKEN_LIFETIME_MS } from "../../../server/src/limits";
import type { Fixture } from "../support/fixture";
import { createJpeg } from "../support/images";

const NEW_PASSWORD = "a new password & more";

export function describePasswordReset(fixture: Fixture) {
  /** Returns the path and query of the mailed link. */
  async function requestLink(email: string) {
    await fixture.createClient().post("/auth/password-reset", { email });
    const message = fixture.server.sentMail.findLast(({ to }) => to === email)!;
    const link = new URL(/http\S+/.exec(message.text)![0]);
    return link.pathname + link.search;
  }

  function submitForm(link: string, password = NEW_PASSWORD) {
    return fixture
      .createClient()
      .request("POST", link, { body: new URLSearchParams({ password }) });
  }

  function logIn(email: string, password: string) {
    return fixture.createClient().post("/auth/login", { email, password });
  }

  describe("password reset", () => {
    test("the new password opens the same copies", async () => {
      const { client, email } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createJpeg());

      expect((await submitForm(await requestLink(email))).status).toBe(200);

      const { body: session } = await logIn(email, NEW_PASSWORD);
      expect(await fixture.createClient(session.token).listCopies()).toMatchObject([
        { assetId: "a" },
      ]);
    });

    test("a reset revokes the old password, every session and every other link", async () => {
      const { client, email, password } = await fixture.createAccount();
      const earlierLink = await requestLink(email);

      await submitForm(await requestLink(email));

      expect((await logIn(email, password)).status).toBe(401);
      expect((await client.get("/copies")).status).toBe(401);
      expect((await submitForm(earlierLink)).status).toBe(410);
    });

    test("a link works once, even if it is submitted concurrently", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      const responses = await Promise.all([1, 2, 3].map(() => submitForm(link)));

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
    });

    test("a link expires", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      fixture.advanceClock(RESET_TOKEN_LIFETIME_MS);

      expect((await fixture.createClient().get(link)).status).toBe(410);
      expect((await submitForm(link)).status).toBe(410);
    });

    test("opening the page does not consume the link", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      const page = await fixture.createClient().get(link);

      expect(page.bytes.toString()).toContain("Choose a new password");
      expect((await submitForm(link)).status).toBe(200);
    });

    test("the page keeps its URL out of caches and referrers", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      const { headers } = await fixture.createClient().get(link);

      expect(headers.get("cache-control")).toBe("no-store");
      expect(headers.get("referrer-policy")).toBe("no-referrer");
    });

    test("a short password shows an error and leaves the link usable", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      const response = await submitForm(link, "short");

      expect(response.bytes.toString()).toContain("Use at least 8 characters.");
      expect((await submitForm(link)).status).toBe(200);
    });

    test("a reset token is not a session token", async () => {
      const link = await requestLink((await fixture.createAccount()).email);

      const response = await fixture.createClient(link.split("=")[1]).get("/copies");

      expect(response.status).toBe(401);
    });

    test("an unknown email gets a success response and no mail", async () => {
      const email = "nobody@example.com";

      const response = await fixture.createClient().post("/auth/password-reset", { email });

      expect(response.status).toBe(204);
      expect(fixture.server.sentMail.map(({ to }) => to)).not.toContain(email);
    });
  });
}
