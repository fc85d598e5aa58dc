import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useServices } from "../hooks/useServices";
import { setBrowsedDate } from "../time/dateSlice";

/** Opens Today when the user taps the notification. Called once, by the root layout. */
export function useReminderNavigation(): void {
  const { ports, store } = useServices();
  const router = useRouter();

  useEffect(
    () =>
      ports.reminder.subscribeToTaps(() => {
        store.dispatch(setBrowsedDate(null));
        router.dismissTo("/");
      }),
    [ports, router, store],
  );
}
