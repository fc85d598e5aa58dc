const DISMISS_DISTANCE = 140;
const PROJECTION_SECONDS = 0.15;

/** Returns where a released drag would come to rest, so that a quick flick counts as a long drag. */
export function projectDrag(translation: number, velocity: number): number {
  "worklet";
  return translation + velocity * PROJECTION_SECONDS;
}

export function isDismissDrag(translationY: number, velocityY: number): boolean {
  "worklet";
  return projectDrag(translationY, velocityY) > DISMISS_DISTANCE;
}
