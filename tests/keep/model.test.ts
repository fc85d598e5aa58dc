import fc from "fast-check";
import { test, vi } from "vitest";

import type { Command } from "./simulation/commands";
import { commandArbitrary, runCommand } from "./simulation/commands";
import { KeepModel } from "./simulation/model";

const SEED = Number(process.env.KEEP_MODEL_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.KEEP_MODEL_SEQUENCE_COUNT ?? 2000);
const TIMEOUT_PER_SEQUENCE_MS = 300;

// Disables Redux Toolkit's development checks, which the other tests run.
vi.stubEnv("NODE_ENV", "production");

async function checkSequence(commands: Command[]) {
  const model = new KeepModel();
  try {
    await model.launchApp();
    await model.phone.runUntilIdle();
    await model.phone.signIn();
    for (const command of commands) await runCommand(model, command);
    await model.checkSettledState();
  } finally {
    model.phone.process.kill();
    model.phone.sqlite.close();
  }
}

test(
  "no sequence loses a last copy, uploads a forbidden photo or leaves a hidden one on the server",
  { timeout: SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS },
  async () => {
    const sequences = fc.array(commandArbitrary, { maxLength: 30, size: "max" });
    await fc.assert(fc.asyncProperty(sequences, checkSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
    });
  },
);
