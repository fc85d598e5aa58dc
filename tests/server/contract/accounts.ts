import { describe, expect, test } from "vitest";

import { sessionSchema } from "../../../api/accounts";
import { DAY_MS, MINUTE_MS, SESSION_IDLE_TIMEOUT_MS } from "../../../server/src/limits";
import type { Fixture } from "../support/fixture";
import { createJpeg } from "../support/images";

export function describeAccounts(fixture: Fixture) {
  function post(path: string, body: unknown) {
    return fixture.createClient().post(path, body);
  }

  describe("accounts", () => {
    test("registration returns a usable session", async () => {
      const response = await post("/auth/register", {
        email: "new@example.com",
        password: "long enough",
      });

      expect(response.status).toBe(201);
      const { token } = sessionSchema.parse(response.body);
      expect((await fixture.createClient(token).get("/copies")).status).toBe(200);
    });

    test("login returns the same user id, whatever the email's case and spaces", async () => {
      const { email, password, userId } = await fixture.createAccount();

      const response = await post("/auth/login", { email: `  ${email.toUpperCase()} `, password });

      expect(response).toMatchObject({ status: 200, body: { userId, email } });
    });

    test("an email cannot be registered again in another case", async () => {
      const { email } = await fixture.createAccount();

      const response = await post("/auth/register", {
        email: ` ${email.toUpperCase()}`,
        password: "another password",
      });

      expect(response).toMatchObject({ status: 409, code: "email_taken" });
    });

    test("concurrent registrations of one email create one account", async () => {
      const credentials = { email: "concurrent@example.com", password: "long enough" };

      const responses = await Promise.all([1, 2, 3].map(() => post("/auth/register", credentials)));

      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    });

    test.each([
      ["email", { email: "not an email", password: "long enough" }],
      ["email", { email: "a\u0000b@example.com", password: "long enough" }],
      ["password", { email: "short@example.com", password: "1234567" }],
      ["password", { email: "long@example.com", password: "x".repeat(257) }],
      ["password", { email: "missing@example.com" }],
    ])("registration names the invalid field %s (%#)", async (field, body) => {
      const response = await post("/auth/register", body);

      expect(response).toMatchObject({ status: 400, code: "invalid_request" });
      expect(response.body.message).toContain(field);
    });

    test("a wrong password and an unknown email get the same response", async () => {
      const { email, password } = await fixture.createAccount();

      const wrongPassword = await post("/auth/login", { email, password: "wrong" });
      const unknownEmail = await post("/auth/login", { email: "unknown@example.com", password });

      expect(wrongPassword).toMatchObject({ status: 401, code: "invalid_credentials" });
      expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
    });

    test("a password matches in either Unicode composition", async () => {
      const email = "unicode@example.com";
      await post("/auth/register", { email, password: "crème brûlée".normalize("NFC") });

      const response = await post("/auth/login", {
        email,
        password: "crème brûlée".normalize("NFD"),
      });

      expect(response.status).toBe(200);
    });

    test("logout revokes only its own token", async () => {
      const { client, email, password } = await fixture.createAccount();
      const { body: otherSession } = await post("/auth/login", { email, password });

      expect((await client.post("/auth/logout")).status).toBe(204);

      expect(await client.get("/copies")).toMatchObject({ status: 401, code: "unauthorized" });
      expect((await fixture.createClient(otherSession.token).get("/copies")).status).toBe(200);
    });

    test.each(["application/json", "application/x-www-form-urlencoded"])(
      "logout accepts an empty body of type %s",
      async (contentType) => {
        const { client } = await fixture.createAccount();

        const response = await client.request("POST", "/auth/logout", {
          headers: { "content-type": contentType },
        });

        expect(response.status).toBe(204);
      },
    );

    test("an idle session expires", async () => {
      const { client } = await fixture.createAccount();

      fixture.advanceClock(SESSION_IDLE_TIMEOUT_MS + MINUTE_MS);

      expect((await client.get("/copies")).status).toBe(401);
    });

    test("using a session extends it", async () => {
      const { client } = await fixture.createAccount();
      fixture.advanceClock(SESSION_IDLE_TIMEOUT_MS - DAY_MS);
      await client.get("/copies");

      fixture.advanceClock(2 * DAY_MS);

      expect((await client.get("/copies")).status).toBe(200);
    });

    test("deleting an account revokes its token and password", async () => {
      const { client, email, password } = await fixture.createAccount();

      expect((await client.delete("/account")).status).toBe(204);

      expect((await client.get("/copies")).status).toBe(401);
      expect((await post("/auth/login", { email, password })).status).toBe(401);
    });

    test("deleting an account deletes its images", async () => {
      const { client } = await fixture.createSubscriber();
      const { body: receipt } = await client.uploadCopy("a", await createJpeg());
      expect(await fixture.hasBlob(receipt.blobPath)).toBe(true);

      await client.delete("/account");

      expect(await fixture.hasBlob(receipt.blobPath)).toBe(false);
    });

    test("a new account with a deleted account's email inherits nothing", async () => {
      const { client, email, password } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createJpeg());
      await client.delete("/account");

      const { body: session } = await post("/auth/register", { email, password });

      const newClient = fixture.createClient(session.token);
      expect(await newClient.listCopies()).toEqual([]);
      expect((await newClient.get("/entitlement")).body.active).toBe(false);
    });
  });
}
