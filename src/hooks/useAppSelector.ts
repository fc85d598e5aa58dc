import { useSelector } from "react-redux";

import type { AppState } from "../state/store";

export const useAppSelector = useSelector.withTypes<AppState>();
