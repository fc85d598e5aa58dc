import type { Emitter } from "mitt";

import type { Asset } from "../memories/asset";
import type { MonthDay } from "../time/calendarDate";

export type AppEventMap = {
  /** The content of these days may have changed. Null means any day. Frequent during a scan. */
  memoriesChanged: { monthDays: readonly MonthDay[] | null };
  /** Today displayed these memories for the current date, after their scan completed. */
  memoriesSurfaced: { assets: readonly Asset[] };
  /** Emitted after the change to `hidden_items` is committed. */
  hiddenChanged: { assetIds: readonly string[]; isHidden: boolean };
  /** An import has ended and may have added assets that need scores. */
  assetsImported: undefined;
  /** The app returned to the foreground. */
  appResumed: undefined;
};

export type AppEvents = Emitter<AppEventMap>;
