import type { UseMutationResult } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";

import { useServices } from "../../hooks/useServices";
import type { ExportResult } from "../export/copyExporter";

export type CopyExport = UseMutationResult<ExportResult, Error, void>;

export function useCopyExport(): CopyExport {
  const { exporter } = useServices().keep;
  // ExportSection shows the error in place of the default toast.
  return useMutation({ mutationFn: exporter.exportLastCopies, onError: noop });
}
