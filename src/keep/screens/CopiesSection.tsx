import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE } from "../../styles/theme";
import { formatByteCount, formatCount, formatInteger } from "../../utils/formatQuantity";
import type { FailureReason } from "../copies/keptCopy";
import type { QueueStatus } from "../keepSlice";
import { selectQueueStatus } from "../keepSlice";

const QUEUE_DESCRIPTIONS: Record<QueueStatus, string> = {
  signedOut: "Uploads continue when you sign in.",
  expired: "Uploads continue when you renew.",
  offline: "Uploads continue when you’re back online.",
  restoring: "Uploads start once your copies are listed.",
  delayed: "The last try didn’t work. We’ll try again soon.",
  active: "Uploading while Perennial is open.",
};

const FAILURE_DESCRIPTIONS: Record<FailureReason, string> = {
  unreachable: "We couldn’t reach Keep after five tries.",
  unreadable: "We couldn’t read the original. Check that it opens in Photos.",
  quota: "Your Keep storage is full. Hiding a memory frees its space.",
  rejected: "Keep didn’t accept the upload.",
};

function Statistic({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${value} ${label}`} style={styles.statistic}>
      <AppText
        variant="heading"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant="small" color="supportingText">
        {label}
      </AppText>
    </Card>
  );
}

export function CopiesSection(): ReactNode {
  const { keep } = useServices();
  const summary = useAppSelector((state) => state.keep.summary);
  const isRestoring = useAppSelector(
    (state) => state.keep.hasSession && state.keep.account?.syncedAt === null,
  );
  const queueStatus = useAppSelector(selectQueueStatus);
  const retry = useMutation({ mutationFn: keep.retryUploads });
  const { storedCount, pendingCount, failedCount, failureReason } = summary;
  const isPaused = queueStatus === "signedOut" || queueStatus === "expired";
  const isIdle = !isRestoring && pendingCount === 0 && failedCount === 0;
  const retryButton = (
    <Button
      variant="outlined"
      label="Retry"
      isBusy={retry.isPending}
      onPress={() => retry.mutate()}
    />
  );

  return (
    <>
      <View style={styles.statistics}>
        <Statistic
          value={formatInteger(storedCount)}
          label={storedCount === 1 ? "copy kept" : "copies kept"}
        />
        <Statistic value={formatByteCount(summary.storedByteCount)} label="storage used" />
      </View>
      <Section title="Uploads">
        <RowGroup>
          {isRestoring && (
            <Row
              icon="arrow-path"
              title="Looking for your copies"
              description="Each one comes back on its day. This needs a connection."
            />
          )}
          {pendingCount > 0 && (
            <Row
              icon={queueStatus === "active" ? "arrow-up-tray" : "clock"}
              title={`${formatCount(pendingCount, "memory", "memories")} queued`}
              description={QUEUE_DESCRIPTIONS[queueStatus]}
            />
          )}
          {failureReason !== null && (
            <Row
              icon="exclamation-triangle"
              title={`${formatCount(failedCount, "upload")} failed`}
              description={FAILURE_DESCRIPTIONS[failureReason]}
            />
          )}
          {isIdle && isPaused && (
            <Row icon="clock" title="Paused" description={QUEUE_DESCRIPTIONS[queueStatus]} />
          )}
          {isIdle && !isPaused && (
            <Row
              icon="check-circle"
              title="Up to date"
              description="Each memory is copied on the day it appears."
            />
          )}
        </RowGroup>
        {!isPaused && (failedCount > 0 || queueStatus === "delayed") && retryButton}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  statistic: { flexGrow: 1, minWidth: "40%", gap: 4 },
  value: { fontFamily: FONT_FAMILIES.mono },
});
