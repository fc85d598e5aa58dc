import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useServices } from "../../hooks/useServices";
import { PrintStack } from "../../welcome/PrintStack";
import type { ImportProblem } from "../importProblem";
import { ProblemNotices } from "./ProblemNotices";

export function ChooseExport({ problem }: { problem: ImportProblem | null }): ReactNode {
  const { importer } = useServices();
  // A failure comes back as `problem`, so it needs no toast.
  const { mutate: pickExport, isPending } = useMutation({
    mutationFn: importer.pickExport,
    onError: noop,
  });

  return (
    <View style={styles.container}>
      {problem === null ? (
        <View style={styles.introduction}>
          <PrintStack printWidth={88} />
          <AppText variant="title" role="heading" isCentered style={styles.heading}>
            Bring your memories home
          </AppText>
          <AppText color="supportingText" isCentered>
            Photos from another app’s export come back on their day, with their time and place.
          </AppText>
        </View>
      ) : (
        <ProblemNotices problems={[problem]} />
      )}
      <View style={styles.actions}>
        <Button
          label="Choose files"
          isDisabled={isPending}
          onPress={() => pickExport("files")}
          style={styles.action}
        />
        <Button
          variant="outlined"
          label="Choose a folder"
          isDisabled={isPending}
          onPress={() => pickExport("directory")}
          style={styles.action}
        />
      </View>
      <AppText variant="small" color="supportingText" isCentered>
        Choose all the zips together, without unzipping them. They’re read on this phone.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  introduction: { alignItems: "center", gap: 4 },
  heading: { marginTop: 20 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, minWidth: 150 },
});
