import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "../components/ActionButton";
import { showToast } from "../components/toastStore";
import { useServices } from "../hooks/useServices";
import type { Asset } from "../memories/asset";
import { describeShareError, sharePhoto } from "./shareMemory";

const ERROR_TOAST_DURATION_MS = 6000;

/** Two buttons for the action row of Memory detail. */
export function ShareActions({ asset }: { asset: Asset }): ReactNode {
  const services = useServices();
  const router = useRouter();
  const sharing = useMutation({
    mutationFn: (sharedAsset: Asset) => sharePhoto(services, sharedAsset),
    onError: (error) =>
      showToast({ message: describeShareError(error), durationMs: ERROR_TOAST_DURATION_MS }),
  });

  return (
    <>
      <ActionButton
        icon="photo"
        label="Share framed"
        onPress={() => router.navigate({ pathname: "/share/[id]", params: { id: asset.id } })}
      />
      <ActionButton
        icon="arrow-up-tray"
        label="Share photo"
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(asset)}
      />
    </>
  );
}
