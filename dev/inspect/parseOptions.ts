import { parseArgs } from "node:util";

import type { Strictness } from "../../src/memories/rules/clutter";
import { CLUTTER_THRESHOLDS } from "../../src/memories/rules/clutter";
import { DEFAULT_FILTER_SETTINGS } from "../../src/settings/settings";
import type { CalendarDate } from "../../src/time/calendarDate";
import { isCalendarDate } from "../../src/time/calendarDate";
import { resolveDirectory, resolveExistingPath } from "../cli/environment";
import { UsageError } from "../cli/runCommand";

export const USAGE =
  "Usage: npm run -s inspect -- [--photos DIR] [--import PATH]... [--date YYYY-MM-DD] [--strictness relaxed|balanced|strict]";

const OPTIONS = {
  photos: { type: "string" },
  import: { type: "string", multiple: true },
  date: { type: "string" },
  strictness: { type: "string", default: DEFAULT_FILTER_SETTINGS.strictness },
  help: { type: "boolean", short: "h", default: false },
} as const;

type OptionValues = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>["values"];

export interface InspectOptions {
  photoDirectory: string | undefined;
  importPaths: string[];
  date: CalendarDate | undefined;
  strictness: Strictness;
  isHelpRequested: boolean;
}

function parseValues(args: string[]): OptionValues {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw new UsageError(`${(error as Error).message}\n${USAGE}`);
  }
}

function parseStrictness(text: string): Strictness {
  const name = text.toLowerCase();
  if (Object.hasOwn(CLUTTER_THRESHOLDS, name)) return name as Strictness;
  throw new UsageError(`--strictness must be relaxed, balanced or strict, got "${text}".`);
}

export function parseOptions(args: string[]): InspectOptions {
  const { photos, import: importPaths = [], date, strictness, help } = parseValues(args);
  if (date !== undefined && !isCalendarDate(date)) {
    throw new UsageError(`--date must be a valid date as YYYY-MM-DD, got "${date}".`);
  }
  return {
    date,
    photoDirectory: photos === undefined ? undefined : resolveDirectory("--photos", photos),
    importPaths: importPaths.map((importPath) => resolveExistingPath("--import", importPath)),
    strictness: parseStrictness(strictness),
    isHelpRequested: help,
  };
}
