import { isNotNil } from "es-toolkit";

import type { CrashReport, StackFrame } from "../../api/crashes";
import { errorTypeSchema, functionNameSchema, MAX_STACK_FRAME_COUNT } from "../../api/crashes";
import type { VersionInfo } from "../ports/system";

const UNKNOWN_ERROR_TYPE = "UnknownError";

// Hermes and V8 write "at name (location:line:column)". V8 omits the name and the parentheses for
// an anonymous function. The location is matched and discarded.
const STACK_FRAME = /^\s+at (?:(?:async |new )?(.+?) \()?.*:(\d{1,9}):(\d{1,9})\)?$/;

function parseStackFrame(stackLine: string): StackFrame | null {
  const match = STACK_FRAME.exec(stackLine);
  if (match === null) return null;
  const [, functionName, line, column] = match;
  return {
    functionName: functionNameSchema.safeParse(functionName).data ?? null,
    line: Number(line),
    column: Number(column),
  };
}

function parseStackFrames({ stack = "", message }: Error): StackFrame[] {
  // The stack starts with the message, whose lines can look like frames. If the message was
  // replaced after construction, the end of the original one is unknown.
  const header = message === "" ? "" : `: ${message}`;
  const headerIndex = stack.indexOf(header);
  if (headerIndex === -1) return [];
  const stackLines = stack.slice(headerIndex + header.length).split("\n");
  return stackLines.map(parseStackFrame).filter(isNotNil).slice(0, MAX_STACK_FRAME_COUNT);
}

/** Copies only the allowed fields, so no message text, path or id can reach the report. */
export function createCrashReport(
  error: unknown,
  { appVersion, osName, osVersion }: VersionInfo,
): CrashReport {
  const versions = { appVersion, osName, osVersion };
  if (!(error instanceof Error)) return { errorType: UNKNOWN_ERROR_TYPE, frames: [], ...versions };
  return {
    errorType: errorTypeSchema.safeParse(error.name).data ?? UNKNOWN_ERROR_TYPE,
    frames: parseStackFrames(error),
    ...versions,
  };
}
