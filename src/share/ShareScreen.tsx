import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useState } from "react";
import { ScrollView } from "react-native";

import { Sheet } from "../components/Sheet";
import { EmptyView, ErrorView } from "../components/StatusViews";
import { useServices } from "../hooks/useServices";
import { ShareComposer } from "./ShareComposer";
import { describeShareError, prepareCanvasPhoto } from "./shareMemory";

function ShareContent({ assetId }: { assetId: string }): ReactNode {
  const services = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const { data: photo, error } = useQuery({
    queryKey: ["canvasPhoto", assetId, attemptNumber],
    queryFn: async () => {
      const asset = await services.days.loadAsset(assetId);
      return asset === null || asset.isHidden ? null : prepareCanvasPhoto(services, asset);
    },
    // The prepared file is temporary, so its URI is not kept once the sheet closes.
    gcTime: 0,
  });

  function retryPreparation(): void {
    setHasDisplayFailed(false);
    setAttemptNumber(attemptNumber + 1);
  }

  if (photo === null) {
    return (
      <ScrollView>
        <EmptyView title="This photo isn’t here" message="It was hidden, or has left your phone." />
      </ScrollView>
    );
  }
  if (error !== null || hasDisplayFailed) {
    return (
      <ScrollView>
        <ErrorView
          title="Can’t share this yet"
          message={describeShareError(error)}
          onRetry={retryPreparation}
        />
      </ScrollView>
    );
  }
  return <ShareComposer photo={photo} onPhotoError={() => setHasDisplayFailed(true)} />;
}

export function ShareScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Sheet title="Share framed">
      <ShareContent assetId={id} />
    </Sheet>
  );
}
