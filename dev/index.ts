import "@expo/metro-runtime";
import { startApp } from "./browser/startApp";
import { PANEL_PATH } from "./host/hostApi";
import { startPanel } from "./panel/startPanel";

// The panel page loads this bundle a second time, in the frame that holds the app.
if (window.location.pathname === PANEL_PATH) startPanel();
else void startApp();
