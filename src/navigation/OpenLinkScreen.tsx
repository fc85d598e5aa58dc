import { useFocusEffect, useLocalSearchParams, useRouter } from "expo-router";
import { useDispatch } from "react-redux";

import { setBrowsedDate } from "../time/dateSlice";

/** The target of the widget's links. It replaces the open screens with Today and the memory. */
export function OpenLinkScreen(): null {
  const router = useRouter();
  const dispatch = useDispatch();
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();

  useFocusEffect(() => {
    dispatch(setBrowsedDate(null));
    router.dismissTo("/");
    if (id !== undefined) router.navigate({ pathname: "/memory/[id]", params: { id, date } });
  });
  return null;
}
