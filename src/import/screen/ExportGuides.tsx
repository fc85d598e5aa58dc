import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import { Touchable } from "../../components/Touchable";
import type { ExportFormat } from "../importProblem";
import { FORMAT_NAMES } from "../importText";

const META_STEPS: readonly string[] = [
  "In Settings, open Accounts Center, then Your information and permissions, then Export your information.",
  "Export to your device, with the range set to All time, the format to JSON and the highest media quality.",
  "Download the zips when they’re ready, and choose them here.",
];

const GUIDE_STEPS: Record<ExportFormat, readonly string[]> = {
  snapchat: [
    "In Snapchat, open Settings, then My Data.",
    "Turn on “Export your Memories” and “Export JSON Files”, and set the range to All Time.",
    "When the email comes, download every zip. Leave them zipped, or times and places are lost.",
  ],
  instagram: META_STEPS,
  facebook: META_STEPS,
  takeout: [
    "Go to takeout.google.com and select only Google Photos.",
    "Create the export with .zip as the file type.",
    "Download every part into one folder, and choose that folder here.",
  ],
  bereal: [
    "In BeReal, open Settings, then Help, and ask for a copy of your data.",
    "Download the zip that BeReal sends, and choose it here.",
  ],
  plain: [
    "Write a JSON list with one item for each photo: externalId, takenAt, mediaPath and, if you know them, lat and lon.",
    "Write times like 2021-07-04T20:30:00+02:00.",
    "Put the list and the photos in one folder or zip, and choose it here.",
  ],
};

function ExportGuide({ format }: { format: ExportFormat }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={FORMAT_NAMES[format]}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row title={FORMAT_NAMES[format]}>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
        </Row>
      </Touchable>
      {isExpanded &&
        GUIDE_STEPS[format].map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText variant="monoDetail">{index + 1}</AppText>
            <AppText variant="small" color="supportingText" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
    </View>
  );
}

export function ExportGuides(): ReactNode {
  return (
    <Section title="How to get your export">
      <RowGroup>
        {(Object.keys(GUIDE_STEPS) as ExportFormat[]).map((format) => (
          <ExportGuide key={format} format={format} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 12,
    paddingHorizontal: 16,
    paddingBottom: 12,
  },
  stepText: { flex: 1 },
});
