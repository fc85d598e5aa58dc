import type { AssetImages } from "../memories/assetImages";
import type { CurationService } from "../memories/curationService";
import type { DayService } from "../memories/dayService";
import type { Analyzer } from "../scan/analyzer";
import type { Scanner } from "../scan/scanner";
import type { ScanScheduler } from "../scan/scanScheduler";
import type { SettingsService } from "../settings/settingsService";
import type { ServiceContext } from "./serviceContext";

/** The services that the optional features depend on. */
export interface CoreServices extends ServiceContext {
  analyzer: Analyzer;
  curation: CurationService;
  days: DayService;
  images: AssetImages;
  scanner: Scanner;
  scanScheduler: ScanScheduler;
  settings: SettingsService;
}
