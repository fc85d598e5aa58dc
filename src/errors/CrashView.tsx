import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { EmptyView } from "../components/StatusViews";
import type { Ports } from "../ports";
import { GUTTER, MAX_CONTENT_WIDTH } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { createCrashReport } from "./createCrashReport";

interface ReportNoticeProps {
  ports: Pick<Ports, "backend" | "system">;
  error: unknown;
}

interface CrashViewProps extends ReportNoticeProps {
  title: string;
  message: string;
  /** Buttons. */
  children: ReactNode;
}

function ReportNotice({ ports, error }: ReportNoticeProps): ReactNode {
  const sending = useMutation({
    mutationFn: () =>
      ports.backend.sendCrashReport(createCrashReport(error, ports.system.getVersionInfo())),
    // The notice shows the failure, instead of the default toast.
    onError: () => undefined,
  });

  if (sending.isSuccess) {
    return <Notice icon="check-circle" title="Report sent" message="Thank you for helping." />;
  }
  return (
    <Notice
      icon={sending.isError ? "exclamation-triangle" : "information-circle"}
      title={sending.isError ? "The report wasn’t sent" : "Tell us about it?"}
      message={
        sending.isError
          ? "Check your connection and send it again."
          : "A report says which error happened where in our code, and your app and system versions. It holds nothing about you or your photos."
      }
    >
      <Button
        label="Send report"
        variant="outlined"
        isBusy={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </Notice>
  );
}

/** A full screen that needs neither the router nor the services. */
export function CrashView({ ports, error, title, message, children }: CrashViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView title={title} message={message}>
          {children}
        </EmptyView>
        <ReportNotice ports={ports} error={error} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    padding: GUTTER,
  },
}));
