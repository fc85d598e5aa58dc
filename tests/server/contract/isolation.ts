import { beforeEach, describe, expect, test } from "vitest";

import type { Fixture } from "../support/fixture";
import type { TestImage } from "../support/images";
import { createJpeg, computeImageSha256 } from "../support/images";
import type { KeepClient } from "../support/keepClient";

const AUTHENTICATED_ROUTES = [
  ["POST", "/auth/logout"],
  ["DELETE", "/account"],
  ["GET", "/entitlement"],
  ["POST", "/entitlement"],
  ["GET", "/copies"],
  ["PUT", "/copies/a"],
  ["DELETE", "/copies/a"],
  ["GET", "/copies/a/image"],
  ["HEAD", "/copies/a/image"],
  ["GET", "/copies/a/verification"],
];

export function describeIsolation(fixture: Fixture) {
  test.each(AUTHENTICATED_ROUTES)("%s %s requires a valid token", async (method, path) => {
    expect((await fixture.createClient().request(method, path)).status).toBe(401);
    expect((await fixture.createClient("unknown").request(method, path)).status).toBe(401);
  });

  describe("another account", () => {
    let owner: KeepClient;
    let other: KeepClient;
    let image: TestImage;
    let blobPath: string;

    beforeEach(async () => {
      owner = (await fixture.createSubscriber()).client;
      other = (await fixture.createSubscriber()).client;
      image = await createJpeg("owner");
      blobPath = (await owner.uploadCopy("a", image, { place: "Paris" })).body.blobPath;
    });

    async function expectOwnerCopyUnchanged() {
      expect(await owner.listCopies()).toMatchObject([{ assetId: "a", blobPath, place: "Paris" }]);
      expect((await owner.downloadCopy("a")).bytes).toEqual(image.bytes);
    }

    test("does not see the copy in its list or usage", async () => {
      expect((await other.get("/copies")).body).toMatchObject({
        copies: [],
        usage: { copyCount: 0, usedBytes: 0 },
      });
    });

    test.each([
      ["GET", "/copies/a/image"],
      ["HEAD", "/copies/a/image"],
      ["GET", "/copies/a/verification"],
    ])("gets 404 from %s %s", async (method, path) => {
      expect((await other.request(method, path)).status).toBe(404);
    });

    test("cannot revalidate the owner's cached image", async () => {
      const response = await other.get("/copies/a/image", {
        "if-none-match": `"${computeImageSha256(image)}"`,
      });

      expect(response.status).toBe(404);
    });

    test("cannot fetch the blob path", async () => {
      expect((await other.get(`/${blobPath}`)).status).toBe(404);
    });

    test("cannot replace the copy", async () => {
      const response = await other.uploadCopy("a", await createJpeg("other"), {
        blobPath,
        blobKey: blobPath,
      });

      expect(response.status).toBe(200);
      await expectOwnerCopyUnchanged();
    });

    test("cannot delete the copy", async () => {
      await other.delete("/copies/a");

      await expectOwnerCopyUnchanged();
    });

    test.each(["/copies/a", "/account"])(
      "does not affect the copy by storing identical bytes and deleting %s",
      async (path) => {
        await other.uploadCopy("a", image, { place: "Lyon" });
        await other.delete(path);

        await expectOwnerCopyUnchanged();
      },
    );
  });
}
