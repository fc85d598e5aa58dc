import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Screen } from "../components/Screen";
import { EmptyView, ErrorView, LoadingView } from "../components/StatusViews";
import { showToast } from "../components/toastStore";
import { useMemoriesQuery } from "../hooks/useMemoriesQuery";
import { useServices } from "../hooks/useServices";
import { ReviewList } from "../memories/ReviewList";

function HiddenPhotoList(): ReactNode {
  const { curation } = useServices();
  const {
    data: hiddenMemories,
    isError,
    refetch,
  } = useMemoriesQuery("hidden", null, curation.listHiddenMemories);
  const { mutate: unhideMemory } = useMutation({
    mutationFn: curation.unhideMemory,
    onSuccess: () => showToast({ message: "Back on its day" }),
  });

  if (isError)
    return <ErrorView title="Couldn’t load hidden photos" onRetry={() => void refetch()} />;
  if (hiddenMemories === undefined) return <LoadingView label="Loading" />;
  if (hiddenMemories.length === 0) {
    return (
      <EmptyView
        title="No hidden photos"
        message="Open a memory and choose Hide forever, and it won’t come back."
      />
    );
  }
  return (
    <ReviewList
      introduction="These never appear as memories until you unhide them."
      items={hiddenMemories.map(({ groupId, asset }) => ({ key: groupId, asset }))}
      actionLabel="Unhide"
      onAction={unhideMemory}
    />
  );
}

export function HiddenPhotosScreen(): ReactNode {
  return (
    <Screen title="Hidden photos" isScrollable={false}>
      <HiddenPhotoList />
    </Screen>
  );
}
