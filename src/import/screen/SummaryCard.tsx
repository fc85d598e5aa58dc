import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useServices } from "../../hooks/useServices";
import { createThemedStyles } from "../../styles/useTheme";
import { formatInteger } from "../../utils/formatQuantity";
import type { ImportSummary } from "../importSummary";
import { formatSummary, getExportRetentionMessage, listSummaryDetails } from "../importText";
import { CardHeading } from "./CardHeading";

export function SummaryCard({ summary }: { summary: ImportSummary }): ReactNode {
  const styles = useStyles();
  const { importer } = useServices();
  const { mutate: resetImport } = useMutation({ mutationFn: importer.resetImport });

  return (
    <Card>
      <CardHeading overline="Result" title={formatSummary(summary)} />
      {listSummaryDetails(summary).map(({ title, count, examples }) => (
        <View key={title} accessible style={styles.detail}>
          <View style={styles.titleLine}>
            <AppText style={styles.title}>{title}</AppText>
            <AppText variant="monoDate" color="supportingText">
              {formatInteger(count)}
            </AppText>
          </View>
          {examples !== undefined && (
            <AppText variant="small" color="supportingText" numberOfLines={3}>
              {examples}
            </AppText>
          )}
        </View>
      ))}
      <View style={styles.detail}>
        <AppText variant="small" color="supportingText">
          {getExportRetentionMessage(summary)}
        </AppText>
      </View>
      <Button label="Done" onPress={() => resetImport()} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  detail: { paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  titleLine: { flexDirection: "row", gap: 12 },
  title: { flex: 1 },
}));
