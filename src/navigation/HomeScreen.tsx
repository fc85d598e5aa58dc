import type { ReactNode } from "react";

import { useAppSelector } from "../hooks/useAppSelector";
import { TodayScreen } from "../memories/today/TodayScreen";
import { canReadLibrary } from "../scan/librarySlice";
import { WelcomeScreen } from "../welcome/WelcomeScreen";

export function HomeScreen(): ReactNode {
  const access = useAppSelector((state) => state.library.access);
  return canReadLibrary(access) ? (
    <TodayScreen />
  ) : (
    <WelcomeScreen isDenied={access === "denied"} />
  );
}
