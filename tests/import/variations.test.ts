import { mapKeys, mapValues } from "es-toolkit";
import { describe, expect, test } from "vitest";

import type { Files } from "./support/exportFiles";
import { createZip } from "./support/exportFiles";
import { createImportApp, importFiles } from "./support/importApp";
import { SAMPLE_EXPORTS, SAMPLE_PHOTOS } from "./support/sampleExports";

function zipFiles(files: Files) {
  return { "export.zip": createZip(files) };
}

function renameFiles(files: Files, getPath: (path: string) => string) {
  return mapKeys(files, (_content, path) => getPath(path));
}

function rewriteJson(files: Files, getText: (text: string) => string) {
  return mapValues(files, (content, path) =>
    path.endsWith(".json") ? getText(JSON.stringify(content, null, 2)) : content,
  );
}

function splitIntoParts(files: Files) {
  return Object.entries(files).map(([path, content], index) => [
    `part-${index}.zip`,
    createZip({ [path]: content }),
  ]);
}

function addMacEntries(files: Files) {
  const resourceForks = renameFiles(files, (path) => `__MACOSX/${path.replace(/[^/]+$/, "._$&")}`);
  return { ...mapValues(resourceForks, () => "\0\x05\x16\x07"), ".DS_Store": "Bud1", ...files };
}

const VARIATIONS: Record<string, (files: Files) => Files> = {
  "a clean zip": zipFiles,
  "a directory": (files) => renameFiles(files, (path) => `My export/${path}`),
  "a zip inside a directory": (files) => ({
    "Downloads/EXPORT.ZIP": createZip(files),
    "Downloads/notes.txt": "milk",
  }),
  "a zip without an extension": (files) => ({ download: createZip(files) }),
  "a byte-order mark": (files) => zipFiles(rewriteJson(files, (text) => `\ufeff${text}`)),
  CRLF: (files) => zipFiles(rewriteJson(files, (text) => text.replaceAll("\n", "\r\n"))),
  "numbers as text": (files) =>
    zipFiles(rewriteJson(files, (text) => text.replace(/": (-?[\d.]+)/g, '": "$1"'))),
  "decomposed accents in JSON": (files) =>
    zipFiles(rewriteJson(files, (text) => text.normalize("NFD"))),
  "a wrapper directory": (files) =>
    zipFiles(renameFiles(files, (path) => `Zoë’s données (1)/export/${path}`)),
  "a wrapper directory named album": (files) =>
    zipFiles(renameFiles(files, (path) => `album/${path}`)),
  "__MACOSX entries": (files) => zipFiles(addMacEntries(files)),
  "upper-case paths": (files) => zipFiles(renameFiles(files, (path) => path.toUpperCase())),
  "decomposed accents in media paths": (files) =>
    zipFiles(renameFiles(files, (path) => (path.endsWith(".json") ? path : path.normalize("NFD")))),
  backslashes: (files) => zipFiles(renameFiles(files, (path) => path.replaceAll("/", "\\"))),
  "one part for each file": (files) => Object.fromEntries(splitIntoParts(files)),
  "parts in reverse order": (files) => Object.fromEntries(splitIntoParts(files).reverse()),
};

describe.each(Object.entries(SAMPLE_EXPORTS))("%s", (format, files) => {
  test.each(Object.entries(VARIATIONS))(
    "%s gives each photo its time and place",
    async (_name, applyVariation) => {
      const { photos, summary } = await importFiles(applyVariation(files), "Europe/London");
      expect(photos).toMatchObject(SAMPLE_PHOTOS);
      expect(summary).toMatchObject({ skippedCount: 0, problems: [] });
    },
  );

  test("the preview names the format and counts the items", async () => {
    const app = await createImportApp();
    expect(await app.pickFiles(zipFiles(files))).toMatchObject({
      formats: [format],
      itemCount: 2,
      photoCount: 2,
    });
  });

  test("a photo from Los Angeles is shown on its local day on a phone in London", async () => {
    const { app } = await importFiles(zipFiles(files), "Europe/London");
    await app.runFullScan("2026-11-27");
    expect(await app.listMemories("2026-11-27")).toHaveLength(1);
    expect(await app.listMemories("2026-11-28")).toHaveLength(0);
  });

  test("a second import adds nothing", async () => {
    const { app } = await importFiles(zipFiles(files));
    expect(await app.importFiles(files)).toMatchObject({
      importedCount: 0,
      skipCounts: { alreadyImported: 2 },
    });
    expect(app.listStoredPaths()).toHaveLength(2);
    expect(await app.services.importer.listImports()).toHaveLength(1);
  });
});

test("exports of every format can be picked together", async () => {
  const app = await createImportApp();
  const zips = mapKeys(
    mapValues(SAMPLE_EXPORTS, (files) => createZip(files)),
    (_zip, format) => `${format}.zip`,
  );
  expect(await app.pickFiles(zips)).toMatchObject({
    formats: Object.keys(SAMPLE_EXPORTS),
    itemCount: 12,
  });
});
