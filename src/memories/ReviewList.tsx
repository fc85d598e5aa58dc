import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Print } from "../components/Print";
import { getStandardPrintLayout } from "../components/printLayout";
import { GUTTER } from "../styles/theme";
import type { Asset } from "./asset";
import { AssetImage } from "./AssetImage";
import { useMemoryDescription } from "./useMemoryDescription";

const PRINT_LAYOUT = getStandardPrintLayout(108);

export interface ReviewItem {
  /** Passed to `onAction`. */
  key: string;
  asset: Asset;
  reason?: string;
}

interface ReviewAction {
  actionLabel: string;
  onAction: (key: string) => void;
}

function ReviewRow({
  item,
  actionLabel,
  onAction,
}: ReviewAction & { item: ReviewItem }): ReactNode {
  const { dateText, accessibilityLabel } = useMemoryDescription(item.asset);
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={accessibilityLabel}>
        <Print layout={PRINT_LAYOUT}>
          <AssetImage asset={item.asset} />
        </Print>
      </View>
      <View style={styles.details}>
        {item.reason !== undefined && <AppText variant="button">{item.reason}</AppText>}
        <AppText variant="monoDetail" color="supportingText">
          {dateText}
        </AppText>
        <Button
          variant="outlined"
          label={actionLabel}
          onPress={() => onAction(item.key)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

interface ReviewListProps extends ReviewAction {
  introduction: string;
  footnote?: string;
  items: readonly ReviewItem[];
}

/** Small prints of photos that are not shown, each with a button that brings it back. */
export function ReviewList({
  introduction,
  footnote,
  items,
  actionLabel,
  onAction,
}: ReviewListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item }) => (
        <ReviewRow item={item} actionLabel={actionLabel} onAction={onAction} />
      )}
      ListHeaderComponent={
        <AppText color="supportingText" style={styles.text}>
          {introduction}
        </AppText>
      }
      ListFooterComponent={
        <AppText
          variant="small"
          color="supportingText"
          style={[styles.text, { marginBottom: insets.bottom + 64 }]}
        >
          {footnote}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  details: { flex: 1, gap: 4 },
  button: { alignSelf: "flex-start", marginTop: 12 },
});
