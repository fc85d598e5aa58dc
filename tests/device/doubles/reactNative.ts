import { phone } from "./phone";

export const Platform = {
  get OS() {
    return phone.os;
  },
  get Version() {
    return phone.os === "ios" ? "18.2" : phone.apiLevel;
  },
  get constants() {
    return phone.os === "ios" ? { systemName: "iOS" } : { Release: "15" };
  },
  select: (options: Record<string, unknown>) =>
    options[phone.os] ?? options.native ?? options.default,
};

const appStateListeners = new Set<(state: string) => void>();

export const AppState = {
  currentState: "active",
  addEventListener(_eventName: "change", listener: (state: string) => void) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};

export function setAppState(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
}

export const Linking = { openSettings: async () => {} };
