import { expect, test, vi } from "vitest";

import { createHasher } from "../../device/hasher";

vi.mock("expo-crypto", () => import("./doubles/expoCrypto"));

test("the digest is zero-padded lower-case hexadecimal", async () => {
  expect(await createHasher().computeSha256(new TextEncoder().encode("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
