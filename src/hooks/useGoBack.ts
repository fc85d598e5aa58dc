import { useRouter } from "expo-router";

/** Returns a function that closes the current route. A deep link may have no route behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace("/");
  };
}
