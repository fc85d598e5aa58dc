import createEmitter from "mitt";

import type { Unsubscribe } from "../../src/ports/subscription";

export interface Listeners<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emitChange(value: Value): void;
}

export function createListeners<Value = void>(): Listeners<Value> {
  const emitter = createEmitter<{ change: Value }>();
  return {
    subscribe(listener) {
      emitter.on("change", listener);
      return () => emitter.off("change", listener);
    },
    emitChange: (value) => emitter.emit("change", value),
  };
}
