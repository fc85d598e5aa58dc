import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { LinkRow, Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { formatCount, formatInteger } from "../../utils/formatQuantity";
import type { ExportResult } from "../export/copyExporter";
import type { ExportProgress } from "../keepSlice";
import { getErrorMessage } from "./errorMessages";
import type { CopyExport } from "./useCopyExport";

function formatProgress({ savedCount, totalCount }: ExportProgress): string {
  return `${formatInteger(savedCount)} of ${formatInteger(totalCount)}`;
}

function ExportResultNotice({ result }: { result: ExportResult }): ReactNode {
  const { system } = useServices().ports;
  if (result === "access-denied") {
    return (
      <Notice icon="lock-closed" title="Allow photo access to save copies">
        <Button
          variant="outlined"
          label="Open Settings"
          onPress={() => void system.openSettings()}
        />
      </Notice>
    );
  }
  if (result.totalCount === 0) {
    return (
      <Notice
        icon="check-circle"
        title="Nothing to save"
        message="Every memory you can see is already on this phone."
      />
    );
  }
  if (result.savedCount < result.totalCount) {
    return (
      <Notice
        icon="exclamation-triangle"
        title={`Saved ${formatProgress(result)}`}
        message="To save the rest, check your connection and free space, then try again."
      />
    );
  }
  return (
    <Notice
      icon="check-circle"
      title={`Saved ${formatCount(result.savedCount, "copy", "copies")} to Photos`}
      message="You’ll find each one on the date it was taken."
    />
  );
}

export function ExportSection({ copyExport }: { copyExport: CopyExport }): ReactNode {
  const { exporter } = useServices().keep;
  const progress = useAppSelector((state) => state.keep.exportProgress);
  return (
    <Section title="Your copies">
      <RowGroup>
        {copyExport.isPending || progress !== null ? (
          <Row
            icon="arrow-down-tray"
            title="Saving to Photos"
            description={progress === null ? "Checking your library…" : formatProgress(progress)}
          >
            <Button variant="outlined" label="Stop" onPress={exporter.cancelExport} />
          </Row>
        ) : (
          <LinkRow
            icon="arrow-down-tray"
            title="Save copies to Photos"
            description="For memories whose originals are gone."
            trailingIcon={null}
            onPress={() => copyExport.mutate()}
          />
        )}
      </RowGroup>
      {copyExport.isSuccess && <ExportResultNotice result={copyExport.data} />}
      {copyExport.isError && (
        <Notice
          icon="exclamation-triangle"
          title="Nothing was saved"
          message={getErrorMessage(copyExport.error)}
        />
      )}
    </Section>
  );
}
