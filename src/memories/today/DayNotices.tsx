import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";
import { GUTTER, MAX_CONTENT_WIDTH } from "../../styles/theme";
import { formatInteger } from "../../utils/formatQuantity";

/** Its height is reserved, so the photos do not move when the scan ends. */
function ScanProgressLine(): ReactNode {
  const progress = useAppSelector((state) => state.library.scanProgress);
  return (
    <View style={styles.progressLine}>
      {progress !== null && (
        <AppText variant="monoDetail" color="supportingText">
          {`Scanning ${formatInteger(progress.listedCount)} of ${formatInteger(progress.totalCount)}`}
        </AppText>
      )}
    </View>
  );
}

interface DayNoticesProps {
  /** Set if the scan failed and the displayed memories may be incomplete. */
  onRetry: (() => void) | null;
}

export function DayNotices({ onRetry }: DayNoticesProps): ReactNode {
  const { photoLibrary } = useServices().ports;
  const isLimited = useAppSelector((state) => state.library.access === "limited");
  const { mutate: selectMorePhotos } = useMutation({
    mutationFn: () => photoLibrary.presentLimitedPicker(),
  });

  return (
    <View style={styles.notices}>
      <ScanProgressLine />
      {isLimited && (
        <View style={styles.notice}>
          <Notice
            icon="photo"
            title="Only your selected photos are used"
            message="Memories in the rest of your library can’t appear."
          >
            <Button variant="outlined" label="Select more" onPress={() => selectMorePhotos()} />
          </Notice>
        </View>
      )}
      {onRetry !== null && (
        <View style={styles.notice}>
          <Notice
            icon="exclamation-triangle"
            title="The scan didn’t finish"
            message="Some memories may be missing."
          >
            <Button variant="outlined" label="Try again" onPress={onRetry} />
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: GUTTER },
  progressLine: { minHeight: 24, justifyContent: "flex-end", paddingHorizontal: 25 },
  notice: { marginBottom: 20 },
});
