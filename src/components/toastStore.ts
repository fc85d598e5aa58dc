import type { Unsubscribe } from "../ports/subscription";

const DEFAULT_DURATION_MS = 3000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

// Module state, so that a toast outlives the screen that showed it.
let currentToast: Toast | null = null;
let dismissTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setToast(toast: Toast | null): void {
  clearTimeout(dismissTimer);
  currentToast = toast;
  for (const listener of listeners) listener();
}

export function dismissToast(): void {
  setToast(null);
}

export function showToast(toast: Toast): void {
  setToast(toast);
  dismissTimer = setTimeout(dismissToast, toast.durationMs ?? DEFAULT_DURATION_MS);
}

export function getToast(): Toast | null {
  return currentToast;
}

export function subscribeToToast(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
