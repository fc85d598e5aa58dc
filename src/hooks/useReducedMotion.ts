import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";
import type { SingleTransition } from "react-native-ease";

// Assumed on until the system query resolves, so that no animation starts against the user's setting.
let isMotionReduced = true;
const listeners = new Set<() => void>();

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
  for (const listener of listeners) listener();
}

function subscribeToReducedMotion(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

AccessibilityInfo.addEventListener("reduceMotionChanged", setMotionReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToReducedMotion, () => isMotionReduced);
}

/** Returns `transition`, or an instant change if the user has reduced motion. */
export function useMotionTransition(transition: SingleTransition): SingleTransition {
  return useReducedMotion() ? { type: "none" } : transition;
}
