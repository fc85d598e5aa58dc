import { formatByteCount, formatCount, formatInteger } from "../utils/formatQuantity";
import type { ExportFormat, ImportProblem } from "./importProblem";
import type { ImportSummary } from "./importSummary";
import { MAX_ENTRY_COUNT, MAX_INDEX_BYTE_COUNT } from "./limits";
import type { SkipReason } from "./readers/exportReader";

export const FORMAT_NAMES: Record<ExportFormat, string> = {
  snapchat: "Snapchat",
  instagram: "Instagram",
  facebook: "Facebook",
  takeout: "Google Photos",
  bereal: "BeReal",
  plain: "Your own list",
};

const SKIP_REASON_NAMES: Record<SkipReason, string> = {
  alreadyImported: "Already here",
  malformed: "Malformed",
  mediaMissing: "Media missing",
  video: "Video",
  undated: "No date",
  archived: "Archived or in the trash",
  unsupported: "Unsupported image type",
  tooLarge: "Too large",
};

export interface ProblemText {
  title: string;
  /** Names the cause and what to do, and makes sense without the title. */
  message: string;
}

export interface SummaryDetail {
  title: string;
  count: number;
  examples?: string;
}

export function formatExportName(formats: readonly ExportFormat[]): string {
  return formats.map((format) => FORMAT_NAMES[format]).join(", ");
}

export function describeProblem(problem: ImportProblem): ProblemText {
  switch (problem.kind) {
    case "unrecognized":
      return {
        title: "No memories found",
        message:
          "This isn’t a photo export from Snapchat, Instagram, Facebook, Google Photos or BeReal, or a JSON list with takenAt and mediaPath. Choose the zip files that the app gave you.",
      };
    case "linkOnly":
      return {
        title: "This export has links, not photos",
        message:
          "Snapchat put only download links in these files. If it sent more zips, choose them all together. Otherwise request a new export with “Export your Memories” and “Export JSON Files” on.",
      };
    case "htmlOnly":
      return {
        title: "This is an HTML export",
        message:
          problem.format === "snapchat"
            ? "This export is HTML only, and Snapchat’s exact times and places are in its JSON files. Request a new export with “Export your Memories” and “Export JSON Files” on."
            : `This export is HTML only. Ask ${FORMAT_NAMES[problem.format]} for a new one with the format set to JSON.`,
      };
    case "missingIndex":
      return {
        title: "Times and places are missing",
        message:
          "memories_history.json is missing, so these photos get only their day. It is in the first part, if “Export JSON Files” was on. Choose all the zips together to get times and places.",
      };
    case "missingParts": {
      const partNumbers = problem.partNumbers.join(", ");
      const subject =
        problem.partNumbers.length === 1 ? `Part ${partNumbers} is` : `Parts ${partNumbers} are`;
      return {
        title: "Some of this export is missing",
        message: `${subject} missing. Choose all of the export’s zip files together.`,
      };
    }
    case "missingMedia":
      return {
        title: "Some photos aren’t in these files",
        message:
          "The export lists photos whose files are missing. If it has more parts or a media folder, choose them all together, or choose the folder that holds them.",
      };
    case "entryTimesLost":
      return {
        title: "Use the original zip files",
        message: `Unzipping lost the time and place of ${formatCount(problem.photoCount, "photo")}. Choose the original zips from Snapchat to get them, now or later.`,
      };
    case "damagedZip":
      return {
        title: "A zip file is incomplete",
        message: `${problem.fileName} is cut short or damaged. Download it again, then choose it once more.`,
      };
    case "encryptedZip":
      return {
        title: "A zip file is locked",
        message: `${problem.fileName} has a password. Unzip it, then choose the folder.`,
      };
    case "nestedZip":
      return {
        title: "There is a zip inside this zip",
        message: `${problem.fileName} is inside another zip. Unzip the outer one, then choose the zips that were in it.`,
      };
    case "damagedIndex":
      return {
        title: "A list of photos can’t be read",
        message: `${problem.fileName} isn’t valid JSON in UTF-8. Download the export again. If you wrote the file, look for a comment, a stray comma or unquoted text.`,
      };
    case "indexTooLarge":
      return {
        title: "This export is too large",
        message: `${problem.fileName} takes the JSON files past the limit of ${formatByteCount(MAX_INDEX_BYTE_COUNT)}. Request the export a few years at a time.`,
      };
    case "tooManyEntries":
      return {
        title: "This export is too large",
        message: `One import can hold ${formatInteger(MAX_ENTRY_COUNT)} files, and this has more. Request the export a few years at a time.`,
      };
    case "readFailed":
      return {
        title: "A file couldn’t be opened",
        message:
          "A file couldn’t be read. If it is in cloud storage, download it to this phone, then choose it again.",
      };
    case "storageFull":
      return {
        title: "Your phone is out of space",
        message:
          "There was no room for the rest. Free some space, then import the same export to finish.",
      };
    case "saveFailed":
      return {
        title: "The import stopped early",
        message:
          "A photo couldn’t be saved. Check your free space, then import the same export to finish.",
      };
    case "cancelled":
      return {
        title: "Import cancelled",
        message: "What was imported so far stays. Import the same export to finish.",
      };
  }
}

/** "2 imported, 1 skipped" */
export function formatSummary({ importedCount, skippedCount }: ImportSummary): string {
  return `${formatInteger(importedCount)} imported, ${formatInteger(skippedCount)} skipped`;
}

export function listSummaryDetails(summary: ImportSummary): SummaryDetail[] {
  const skipDetails = (Object.keys(SKIP_REASON_NAMES) as SkipReason[]).map((reason) => {
    const count = summary.skipCounts[reason] ?? 0;
    const labels = summary.skipExamples[reason] ?? [];
    const needsExamples = reason !== "alreadyImported" && reason !== "video";
    const examples = labels.join(", ") + (count > labels.length ? " and more" : "");
    return {
      title: SKIP_REASON_NAMES[reason],
      count,
      examples: needsExamples ? examples : undefined,
    };
  });
  const importDetails = [
    { title: "Imported with only a day or a posting time", count: summary.approximateCount },
    { title: "Given their exact time and place", count: summary.redatedCount },
    { title: "Imported without a caption or selfie", count: summary.omittedOverlayCount },
  ];
  return [...skipDetails, ...importDetails].filter((detail) => detail.count > 0);
}

/** The details and problems as lines of plain text. */
export function describeSummaryDetails(summary: ImportSummary): string[] {
  return [
    ...listSummaryDetails(summary).map(
      ({ title, count, examples }) => `${title}: ${count}${examples ? ` (${examples})` : ""}`,
    ),
    ...summary.problems.map((problem) => describeProblem(problem).message),
  ];
}

/** Says whether the export is still needed. */
export function getExportRetentionMessage(summary: ImportSummary): string {
  const isComplete =
    summary.problems.length === 0 &&
    summary.omittedOverlayCount === 0 &&
    summary.skippedCount === (summary.skipCounts.alreadyImported ?? 0);
  return isComplete
    ? "Each photo will appear on its day. Perennial has its own copies and no longer needs the export."
    : "Imported photos will appear on their day. Hold on to the export for anything that was left out.";
}
