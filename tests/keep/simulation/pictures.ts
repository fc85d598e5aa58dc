import { createHash } from "node:crypto";

import { range } from "es-toolkit";

import { createNodeInference } from "../../../dev/scoring/nodeInference";
import { scorePixels } from "../../../src/scoring/scorer";
import { createScores } from "../../support/assets";

/** What a simulated image file shows. Its URI and its bytes are both this value as JSON. */
export interface Picture {
  /** Identifies the photo across edits. Only those below `PICTURE_COUNT` have a signature. */
  pictureId: number;
  /** A crop changes the signature and the size. */
  isCropped?: boolean;
  /** A filter changes nothing that the library reports. */
  filterCount?: number;
  docScore?: number;
  isUnscorable?: boolean;
}

const PICTURE_COUNT = 6;

/** Scores 16x16 pixels of noise, so that the tests do not depend on the signature's format. */
async function computeSignatures(count: number) {
  const inference = createNodeInference();
  const results: string[] = [];
  for (const seed of range(count)) {
    const data = createHash("shake128", { outputLength: 16 * 16 * 4 })
      .update(String(seed))
      .digest();
    const image = { width: 16, height: 16, data: new Uint8Array(data) };
    results.push((await scorePixels(inference, image)).signature);
  }
  return results;
}

const signatures = await computeSignatures(2 * PICTURE_COUNT);

/** The padding gives images different sizes, as JPEGs have. */
export function encodePicture(picture: Picture) {
  const paddingLength = 97 * picture.pictureId + 7 * (picture.filterCount ?? 0);
  return Buffer.from(JSON.stringify(picture) + " ".repeat(paddingLength));
}

export function decodePicture(source: string | Uint8Array): Picture {
  return JSON.parse(Buffer.from(source).toString());
}

export const pictureScorer = {
  async scoreImage(uri: string) {
    const { pictureId, isCropped, docScore = 0, isUnscorable } = decodePicture(uri);
    if (isUnscorable) throw new Error("The picture is unscorable");
    const signature = signatures[2 * pictureId + (isCropped ? 1 : 0)] ?? "";
    return createScores({ docScore, signature });
  },
};
