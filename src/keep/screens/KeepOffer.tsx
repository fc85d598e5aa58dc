import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { LinkRow, Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import { FramedPrint } from "./FramedPrint";
import { PurchaseControls } from "./PurchaseControls";

export function KeepOffer(): ReactNode {
  const router = useRouter();
  return (
    <>
      <FramedPrint />
      <View style={styles.introduction}>
        <AppText variant="heading" role="heading" isCentered>
          {"Keep the memory,\nfree the space"}
        </AppText>
        <AppText color="supportingText" isCentered>
          Keep stores a copy of each memory as it appears. Copies are 1600 pixels on the long edge:
          made for viewing and sharing, not to replace your originals.
        </AppText>
      </View>
      <PurchaseControls purchaseLabel="Subscribe" />
      <Section title="How it works" footer="Your daily memories are always free.">
        <RowGroup>
          <Row
            icon="trash"
            title="Delete an original"
            description="The memory still comes back on its day."
          />
          <Row
            icon="device-phone-mobile"
            title="Change phones"
            description="Sign in and your copies are there."
          />
          <Row
            icon="arrow-down-tray"
            title="Leave any time"
            description="Save your copies back to Photos."
          />
          <LinkRow
            icon="lock-closed"
            title="Privacy"
            description="Screenshots and receipts are never uploaded."
            onPress={() => router.navigate("/settings/privacy")}
          />
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: "center", gap: 8, maxWidth: 340 },
});
