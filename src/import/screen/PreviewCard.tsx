import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import type { ReactNode } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useServices } from "../../hooks/useServices";
import { formatByteCount, formatCount } from "../../utils/formatQuantity";
import type { ExportPreview } from "../importSlice";
import { formatExportName } from "../importText";
import { CardHeading } from "./CardHeading";

export function PreviewCard({ preview }: { preview: ExportPreview }): ReactNode {
  const { importer } = useServices();
  // A failure replaces this card with a notice, so it needs no toast.
  const { mutate: runImport, isPending } = useMutation({
    mutationFn: importer.runImport,
    onError: noop,
  });
  const { mutate: resetImport } = useMutation({ mutationFn: importer.resetImport });
  const { formats, itemCount, photoCount, photoByteCount } = preview;

  return (
    <Card>
      <CardHeading
        overline={formatExportName(formats)}
        title={`${formatCount(itemCount, "item")} found`}
      />
      <AppText color="supportingText">
        {photoCount === 0
          ? "There is no photo here that Perennial can import."
          : `${formatCount(photoCount, "photo")} will take about ${formatByteCount(photoByteCount)} on this phone. Photos that are already here are skipped, and so are videos.`}
      </AppText>
      <Button
        label={photoCount === 0 ? "Show why" : "Import"}
        isBusy={isPending}
        onPress={() => runImport()}
      />
      <Button variant="plain" label="Cancel" isDisabled={isPending} onPress={() => resetImport()} />
    </Card>
  );
}
