import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import type { Files } from "./support/exportFiles";
import { createImage, createZip } from "./support/exportFiles";
import { createImportApp } from "./support/importApp";
import { SAMPLE_EXPORTS } from "./support/sampleExports";

const PARAMETERS = { seed: 20270108, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };
/** The service reports an unexpected exception as one of these. */
const CRASH_KINDS = ["readFailed", "saveFailed"];

const replacementValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    "",
    "..",
    "__proto__",
    "\0",
    -1,
    1e308,
    "9".repeat(400),
    { toString: 1, valueOf: 1 },
    [[]],
  ),
);
const jsonEdits = fc.array(fc.tuple(fc.nat(), replacementValues), { minLength: 1, maxLength: 3 });
const byteEdits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
  minLength: 1,
  maxLength: 8,
});

function listProperties(json: unknown): [object, string][] {
  if (typeof json !== "object" || json === null) return [];
  return Object.entries(json)
    .filter(([, value]) => !(value instanceof Uint8Array))
    .flatMap(([key, value]) => [[json, key], ...listProperties(value)]);
}

function editJson(files: Files, edits: [number, unknown][]) {
  const editedFiles = structuredClone(files);
  for (const [position, value] of edits) {
    const properties = listProperties(editedFiles);
    const [parent, key] = properties[position % properties.length];
    parent[key] = structuredClone(parent === editedFiles ? (value ?? null) : value);
  }
  return editedFiles;
}

function editBytes(bytes: Uint8Array, edits: [number, number][]) {
  const editedBytes = new Uint8Array(bytes);
  for (const [position, value] of edits) editedBytes[position % bytes.length] = value;
  return editedBytes;
}

/** Each export must be refused for a named cause, or have every item accounted for. */
async function expectNoCrash(exports: fc.Arbitrary<Files>) {
  const app = await createImportApp();
  const { importer } = app.services;
  const property = fc.asyncProperty(exports, async (files) => {
    const preview = await app.pickFiles(files).catch((error) => {
      if (CRASH_KINDS.includes(error.problem.kind)) throw error;
      return null;
    });
    if (preview === null) return;
    const summary = await importer.runImport();
    expect(summary.importedCount + summary.skippedCount).toBe(preview.itemCount);
    expect(app.listStoredPaths()).toHaveLength(summary.importedCount);
    for (const { id } of await importer.listImports()) await importer.removeImport(id);
  });
  await fc.assert(property, PARAMETERS);
}

describe.each(Object.entries(SAMPLE_EXPORTS))("%s", (_format, files) => {
  test("survives replaced JSON values", async () => {
    await expectNoCrash(jsonEdits.map((edits) => editJson(files, edits)));
  });

  test("survives corrupted zip bytes", async () => {
    const zip = createZip(files);
    await expectNoCrash(byteEdits.map((edits) => ({ "export.zip": editBytes(zip, edits) })));
  });
});

test.each(["jpeg", "png", "webp", "gif", "avif"] as const)(
  "the importer survives corrupted %s bytes",
  async (format) => {
    const image = await sharp(await createImage(1))
      .withExif({ IFD2: { DateTimeOriginal: "2021:07:04 20:30:00" } })
      .toFormat(format)
      .toBuffer();
    await expectNoCrash(
      byteEdits.map((edits) => ({
        ...SAMPLE_EXPORTS.plain,
        "media/café.jpg": editBytes(image, edits),
      })),
    );
  },
);
