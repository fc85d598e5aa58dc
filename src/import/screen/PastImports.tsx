import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";

import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { RoundButton } from "../../components/RoundButton";
import { Row, RowGroup } from "../../components/Row";
import { Section } from "../../components/Section";
import { showToast } from "../../components/toastStore";
import type { ImportRecord } from "../../db/repositories/imports";
import { useMemoriesQuery } from "../../hooks/useMemoriesQuery";
import { useServices } from "../../hooks/useServices";
import { toCalendarDate } from "../../time/calendarDate";
import { formatDate } from "../../time/formatTime";
import { formatByteCount, formatCount } from "../../utils/formatQuantity";
import { formatExportName } from "../importText";

function PastImportRow({ record }: { record: ImportRecord }): ReactNode {
  const { importer, ports } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: removeImport, isPending } = useMutation({
    mutationFn: () => importer.removeImport(record.id),
    onSuccess: () => showToast({ message: "Import removed" }),
    onSettled: () => setIsConfirming(false),
  });

  const { startedAt, status } = record;
  const name = formatExportName(record.formats);
  const date = formatDate(toCalendarDate(startedAt, ports.clock.getUtcOffsetMinutes(startedAt)));
  const photos = formatCount(record.photoCount, "photo");
  const size = formatByteCount(record.byteCount);
  return (
    <>
      <Row
        title={name}
        description={`${photos} · ${size}\n${date}${status === "complete" ? "" : " · Unfinished"}`}
      >
        <RoundButton
          icon="trash"
          label={`Remove ${name}, imported on ${date}`}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <Dialog
        isVisible={isConfirming}
        title="Remove this import?"
        message={`This deletes ${photos} from Perennial and frees ${size}. Only the export can bring an import back. Your camera roll and your Keep copies stay as they are.`}
        onCancel={() => setIsConfirming(false)}
      >
        <Button
          variant="destructive"
          label="Remove"
          isBusy={isPending}
          onPress={() => removeImport()}
        />
      </Dialog>
    </>
  );
}

export function PastImports(): ReactNode {
  const { importer } = useServices();
  const {
    data: records = [],
    isError,
    refetch,
  } = useMemoriesQuery("imports", null, importer.listImports);

  if (isError) {
    return (
      <Notice icon="exclamation-triangle" title="Your past imports didn’t load">
        <Button variant="outlined" label="Try again" onPress={() => void refetch()} />
      </Notice>
    );
  }
  if (records.length === 0) return null;
  return (
    <Section title="Past imports">
      <RowGroup>
        {records.map((record) => (
          <PastImportRow key={record.id} record={record} />
        ))}
      </RowGroup>
    </Section>
  );
}
