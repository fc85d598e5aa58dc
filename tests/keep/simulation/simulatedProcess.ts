import { setImmediate } from "node:timers/promises";

/** One launch of the app. It can be paused or killed before and after the effect of any port call. */
export class SimulatedProcess {
  private remainingStepCount = Infinity;
  private isKilled = false;
  private readonly pausedCalls: (() => void)[] = [];

  /** Returns `port` with each promise-returning method under this process's control. */
  controlPort<Port extends object>(port: Port): Port {
    const entries = Object.entries(port).map(([name, method]) => {
      if (name.startsWith("subscribe")) return [name, method];
      const invokeMethod = async (...parameters: unknown[]) => {
        await this.takeStep();
        try {
          return await method(...parameters);
        } finally {
          await this.takeStep();
        }
      };
      return [name, invokeMethod];
    });
    return Object.fromEntries(entries);
  }

  /** Runs until the app is idle or has taken `stepCount` steps. A port call is two steps. */
  async runSteps(stepCount: number) {
    this.remainingStepCount = stepCount;
    for (const resumeCall of this.pausedCalls.splice(0)) resumeCall();
    // The simulated ports use microtasks only, and all of those run before this macrotask.
    await setImmediate();
  }

  pause() {
    this.remainingStepCount = 0;
  }

  kill() {
    this.isKilled = true;
  }

  private takeStep() {
    if (this.isKilled) return new Promise<void>(() => {});
    if (this.remainingStepCount === 0)
      return new Promise<void>((resolve) => this.pausedCalls.push(resolve));
    this.remainingStepCount -= 1;
  }
}
