import { mapValues, range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { DEV_LIMITS } from "../../../dev/keepServer/startDevKeepServer";
import { CRASH_REPORT } from "../support/crashReport";
import type { StartServer } from "../support/fixture";
import { setUpServer } from "../support/fixture";
import { createJpeg } from "../support/images";

export function describeQuota(startServer: StartServer) {
  describe("a quota of 3 copies and 20,000 bytes", () => {
    const fixture = setUpServer(startServer, {
      limits: { ...DEV_LIMITS, quota: { maxCopyCount: 3, maxBytes: 20_000 } },
    });

    async function createPaddedJpeg(seed: string, byteCount: number) {
      const image = await createJpeg(seed, 8, 8);
      return { ...image, bytes: Buffer.concat([image.bytes], byteCount) };
    }

    test("concurrent uploads cannot exceed the copy count", async () => {
      const { client } = await fixture.createSubscriber();
      const image = await createPaddedJpeg("small", 1000);

      const responses = await Promise.all(
        range(6).map((index) => client.uploadCopy(`a${index}`, image)),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 403, 403, 403]);
    });

    test("an upload one byte over the quota is refused", async () => {
      const { client } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createPaddedJpeg("a", 10_000));

      const response = await client.uploadCopy("b", await createPaddedJpeg("b", 10_001));

      expect(response).toMatchObject({ status: 403, code: "quota_exceeded" });
    });

    test("a full account can replace a copy", async () => {
      const { client } = await fixture.createSubscriber();
      await client.uploadCopy("a", await createPaddedJpeg("old", 20_000));

      expect((await client.uploadCopy("a", await createPaddedJpeg("new", 20_000))).status).toBe(
        200,
      );
    });
  });
}

export function describeAddressRateLimits(startServer: StartServer) {
  describe("a rate limit of 2 requests per address", () => {
    const rateLimits = mapValues(DEV_LIMITS.rateLimits, (limit) => ({ ...limit, requestCount: 2 }));
    const fixture = setUpServer(startServer, { limits: { ...DEV_LIMITS, rateLimits } });

    test.each([
      [
        "/auth/register",
        201,
        (index: number) => ({ email: `r${index}@example.com`, password: "long enough" }),
      ],
      [
        "/auth/login",
        401,
        (index: number) => ({ email: `l${index}@example.com`, password: "wrong" }),
      ],
      ["/auth/password-reset", 204, (index: number) => ({ email: `p${index}@example.com` })],
      ["/crashes", 204, () => CRASH_REPORT],
    ])("applies to %s, whatever X-Forwarded-For says", async (path, allowedStatus, createBody) => {
      const responses = [];

      for (const index of range(3)) {
        const headers = {
          "content-type": "application/json",
          "x-forwarded-for": `192.0.2.${index}`,
        };
        responses.push(
          await fixture
            .createClient()
            .request("POST", path, { headers, body: JSON.stringify(createBody(index)) }),
        );
      }

      expect(responses.map(({ status }) => status)).toEqual([allowedStatus, allowedStatus, 429]);
      expect(Number(responses[2].headers.get("retry-after"))).toBeGreaterThan(0);
    });
  });
}
