import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { LoadingView } from "../../components/StatusViews";
import { useServices } from "../../hooks/useServices";
import { createThemedStyles } from "../../styles/useTheme";
import { formatInteger } from "../../utils/formatQuantity";
import type { ExportPreview } from "../importSlice";
import { formatExportName } from "../importText";
import { CardHeading } from "./CardHeading";

interface ImportProgressCardProps {
  preview: ExportPreview;
  processedCount: number;
}

function CancellableCard({ children }: { children: ReactNode }): ReactNode {
  const { importer } = useServices();
  // A locked phone suspends the app. Deactivation fails harmlessly once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card>
      {children}
      <Button variant="outlined" label="Cancel" onPress={importer.cancelImport} />
    </Card>
  );
}

export function ScanProgressCard(): ReactNode {
  return (
    <CancellableCard>
      <LoadingView label="Reading your export" />
    </CancellableCard>
  );
}

export function ImportProgressCard({
  preview,
  processedCount,
}: ImportProgressCardProps): ReactNode {
  const styles = useStyles();
  const { formats, itemCount } = preview;
  return (
    <CancellableCard>
      <CardHeading overline={formatExportName(formats)} title="Importing" />
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={itemCount}
        aria-valuenow={processedCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * processedCount) / itemCount}%` }]} />
      </View>
      <AppText variant="monoDetail" color="supportingText">
        {formatInteger(processedCount)} of {formatInteger(itemCount)}
      </AppText>
      <AppText variant="small" color="supportingText">
        Keep Perennial open. If the import stops, choose the same export again to finish it.
      </AppText>
    </CancellableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.divider },
  fill: { height: "100%", borderRadius: 3, backgroundColor: colors.button },
}));
