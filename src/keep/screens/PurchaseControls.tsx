import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useServices } from "../../hooks/useServices";

const NOTICES = {
  cancelled: {
    icon: "information-circle",
    title: "Purchase cancelled",
    message: "You haven’t been charged.",
  },
  pending: {
    icon: "clock",
    title: "Your payment is pending",
    message: "Keep starts once the store approves it. You don’t need to buy it again.",
  },
  failed: {
    icon: "exclamation-triangle",
    title: "The purchase didn’t go through",
    message: "Check your connection and payment method, then try again.",
  },
  nothingToRestore: {
    icon: "information-circle",
    title: "No subscription to restore",
    message: "This store account has none. If you subscribed with another one, sign in below.",
  },
  restoreFailed: {
    icon: "exclamation-triangle",
    title: "Couldn’t check with the store",
    message: "Check your connection, then try Restore again.",
  },
} as const;

export function PurchaseControls({ purchaseLabel }: { purchaseLabel: string }): ReactNode {
  const { subscription } = useServices().keep;
  const isPaymentPending = useAppSelector((state) => state.keep.purchaseStatus === "pending");
  const [lastResult, setLastResult] = useState<keyof typeof NOTICES | null>(null);
  const product = useQuery({ queryKey: ["keepProduct"], queryFn: subscription.loadProduct });
  const purchase = useMutation({
    mutationFn: subscription.purchaseSubscription,
    onMutate: () => setLastResult(null),
    onSuccess: (outcome) => setLastResult(outcome === "purchased" ? null : outcome),
    onError: () => setLastResult("failed"),
  });
  const restore = useMutation({
    mutationFn: subscription.restorePurchase,
    onMutate: () => setLastResult(null),
    onSuccess: (isFound) => setLastResult(isFound ? null : "nothingToRestore"),
    onError: () => setLastResult("restoreFailed"),
  });
  const noticeName = isPaymentPending ? "pending" : lastResult;

  return (
    <View style={styles.controls}>
      {product.isError ? (
        <Notice
          icon="exclamation-triangle"
          title="Can’t get the price from the store"
          message="Check your connection."
        >
          <Button
            variant="outlined"
            label="Try again"
            isBusy={product.isFetching}
            onPress={() => void product.refetch()}
          />
        </Notice>
      ) : (
        <AppText variant="monoYear" isCentered>
          {product.data ? `${product.data.displayPrice} a year` : "Getting the price…"}
        </AppText>
      )}
      {noticeName !== null && <Notice {...NOTICES[noticeName]} />}
      <Button
        label={purchaseLabel}
        isDisabled={!product.isSuccess || isPaymentPending || restore.isPending}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate()}
      />
      <Button
        variant="outlined"
        label="Restore"
        isDisabled={purchase.isPending}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <AppText variant="label" color="supportingText" isCentered>
        Billed to your store account. Renews every year unless you cancel in the store at least 24
        hours before. Your copies stay viewable if you stop.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12 },
});
