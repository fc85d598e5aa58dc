import type { ReactNode } from "react";

import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useAppSelector } from "../../hooks/useAppSelector";
import { canReadLibrary } from "../../scan/librarySlice";
import { ChooseExport } from "./ChooseExport";
import { ExportGuides } from "./ExportGuides";
import { PastImports } from "./PastImports";
import { PreviewCard } from "./PreviewCard";
import { ProblemNotices } from "./ProblemNotices";
import { ImportProgressCard, ScanProgressCard } from "./ProgressCards";
import { SummaryCard } from "./SummaryCard";

function CurrentStep(): ReactNode {
  const state = useAppSelector((appState) => appState.import);
  switch (state.phase) {
    case "idle":
      return <ChooseExport problem={null} />;
    case "failed":
      return <ChooseExport problem={state.problem} />;
    case "scanning":
      return <ScanProgressCard />;
    case "ready":
      return (
        <>
          <ProblemNotices problems={state.preview.problems} />
          <PreviewCard preview={state.preview} />
        </>
      );
    case "importing":
      return <ImportProgressCard preview={state.preview} processedCount={state.processedCount} />;
    case "finished":
      return (
        <>
          <ProblemNotices problems={state.summary.problems} />
          <SummaryCard summary={state.summary} />
        </>
      );
  }
}

export function ImportScreen(): ReactNode {
  const phase = useAppSelector((appState) => appState.import.phase);
  const isBusy = phase === "scanning" || phase === "importing";
  const hasPhotoAccess = useAppSelector((appState) => canReadLibrary(appState.library.access));
  return (
    <Screen title="Import">
      {!hasPhotoAccess && (
        <Notice
          icon="photo"
          title="Today needs photo access"
          message="Imported memories appear once it is on. Access to a single photo is enough."
        />
      )}
      <CurrentStep />
      {!isBusy && <PastImports />}
      {!isBusy && <ExportGuides />}
    </Screen>
  );
}
