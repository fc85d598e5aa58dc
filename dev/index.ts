import "@expo/metro-runtime";
import { startApp } from "./browser/startApp";

void startApp();
