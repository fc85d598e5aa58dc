import type { EnhancedStore } from "@reduxjs/toolkit";
import { combineReducers, configureStore } from "@reduxjs/toolkit";

import { importSlice } from "../import/importSlice";
import { keepSlice } from "../keep/keepSlice";
import { librarySlice } from "../scan/librarySlice";
import { settingsSlice } from "../settings/settingsSlice";
import { dateSlice } from "../time/dateSlice";

const rootReducer = combineReducers({
  date: dateSlice.reducer,
  import: importSlice.reducer,
  keep: keepSlice.reducer,
  library: librarySlice.reducer,
  settings: settingsSlice.reducer,
});

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<AppState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
