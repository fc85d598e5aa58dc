import type { PayloadAction } from "@reduxjs/toolkit";
import { createSlice } from "@reduxjs/toolkit";

import type { ExportFormat, ImportProblem } from "./importProblem";
import type { ImportSummary } from "./importSummary";

export interface ExportPreview {
  formats: ExportFormat[];
  /** The items that the export lists, each of which is either imported or skipped. */
  itemCount: number;
  /** The items that have a file without a video extension. */
  photoCount: number;
  photoByteCount: number;
  problems: ImportProblem[];
}

export type ImportState =
  | { phase: "idle" }
  | { phase: "scanning" }
  | { phase: "ready"; preview: ExportPreview }
  | { phase: "importing"; preview: ExportPreview; processedCount: number }
  | { phase: "finished"; summary: ImportSummary }
  | { phase: "failed"; problem: ImportProblem };

export const importSlice = createSlice({
  name: "import",
  initialState: (): ImportState => ({ phase: "idle" }),
  reducers: {
    setImportState: (_state, action: PayloadAction<ImportState>) => action.payload,
  },
});

export const { setImportState } = importSlice.actions;
