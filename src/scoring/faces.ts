import { clamp } from "es-toolkit";

import type { Inference } from "../ports/inference";
import type { Canvas, Region } from "./canvas";
import { createResamplerInputs } from "./canvas";
import { FACE_INPUT_EDGE } from "./modelLayout";

interface Detection extends Region {
  confidence: number;
}

/** BlazeFace full range has one anchor at the center of each cell of a square grid. */
const ANCHORS_PER_ROW = 48;
/** A box as center offset and size, then six key points. */
const VALUES_PER_ANCHOR = 16;

const MIN_FACE_CONFIDENCE = 0.6;
const MIN_CANDIDATE_CONFIDENCE = 0.3;
const MIN_CANDIDATE_LOGIT = Math.log(MIN_CANDIDATE_CONFIDENCE / (1 - MIN_CANDIDATE_CONFIDENCE));
/** Edge of a zoomed region as a multiple of the candidate's width. */
const ZOOM_CONTEXT_RATIO = 6;

function containsCenter(outer: Region, inner: Region): boolean {
  const x = inner.left + inner.width / 2 - outer.left;
  const y = inner.top + inner.height / 2 - outer.top;
  return x >= 0 && x <= outer.width && y >= 0 && y <= outer.height;
}

/** Non-maximum suppression. The result is in descending order of confidence. */
function suppressDuplicates(detections: readonly Detection[]): Detection[] {
  const distinct: Detection[] = [];
  for (const detection of [...detections].sort((a, b) => b.confidence - a.confidence)) {
    if (!distinct.some((other) => containsCenter(other, detection))) distinct.push(detection);
  }
  return distinct;
}

async function detectInSquare(
  inference: Inference,
  canvas: Canvas,
  square: Region,
): Promise<Detection[]> {
  const resamplerInputs = createResamplerInputs(canvas, square, FACE_INPUT_EDGE);
  const detectorInputs = await inference.runModel("faceResampler", resamplerInputs);
  const [boxes, logits] = await inference.runModel("faceDetector", detectorInputs);

  const scale = square.width / FACE_INPUT_EDGE;
  const anchorSpacing = square.width / ANCHORS_PER_ROW;
  const detections: Detection[] = [];
  for (let anchor = 0; anchor < logits.length; anchor += 1) {
    if (logits[anchor] < MIN_CANDIDATE_LOGIT) continue;
    const [offsetX, offsetY, width, height] = boxes.subarray(anchor * VALUES_PER_ANCHOR);
    const anchorX = square.left + ((anchor % ANCHORS_PER_ROW) + 0.5) * anchorSpacing;
    const anchorY = square.top + (Math.floor(anchor / ANCHORS_PER_ROW) + 0.5) * anchorSpacing;
    detections.push({
      left: anchorX + (offsetX - width / 2) * scale,
      top: anchorY + (offsetY - height / 2) * scale,
      width: width * scale,
      height: height * scale,
      confidence: 1 / (1 + Math.exp(-logits[anchor])),
    });
  }
  return suppressDuplicates(detections);
}

function getZoomSquare(candidate: Region, frameEdge: number): Region {
  const edge = Math.min(candidate.width * ZOOM_CONTEXT_RATIO, frameEdge);
  return {
    left: clamp(candidate.left + (candidate.width - edge) / 2, 0, frameEdge - edge),
    top: clamp(candidate.top + (candidate.height - edge) / 2, 0, frameEdge - edge),
    width: edge,
    height: edge,
  };
}

function isFace({ confidence }: Detection): boolean {
  return confidence >= MIN_FACE_CONFIDENCE;
}

/** Runs the detector on the whole frame and, if it finds no face, zoomed in on its best candidate. */
export async function detectFaces(inference: Inference, canvas: Canvas): Promise<Region[]> {
  const frameEdge = Math.max(canvas.width, canvas.height);
  const frame = { left: 0, top: 0, width: frameEdge, height: frameEdge };
  const candidates = await detectInSquare(inference, canvas, frame);
  if (candidates.length === 0 || candidates.some(isFace)) return candidates.filter(isFace);

  const zoomSquare = getZoomSquare(candidates[0], frameEdge);
  return (await detectInSquare(inference, canvas, zoomSquare)).filter(isFace);
}
