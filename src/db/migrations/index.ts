import { LIBRARY_MIGRATION } from "./001_library";
import { IMPORTS_MIGRATION } from "./002_imports";
import { KEEP_MIGRATION } from "./003_keep";

/** Entry `n` upgrades version `n` to `n + 1`. Append only: never edit a released migration. */
export const MIGRATIONS: readonly string[] = [LIBRARY_MIGRATION, IMPORTS_MIGRATION, KEEP_MIGRATION];
