import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EdgeFade } from "../../components/EdgeFade";
import { RoundButton } from "../../components/RoundButton";
import { ToastHost } from "../../components/ToastHost";
import { useAppSelector } from "../../hooks/useAppSelector";
import { KeepButton } from "../../keep/KeepButton";
import { GUTTER, MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles, useThemeColors } from "../../styles/useTheme";
import { selectViewedDate } from "../../time/dateSlice";
import { DatePill } from "./DatePill";
import { DayList } from "./DayList";

const ESTIMATED_HEADER_HEIGHT = 82;
const CORNER_CONTROL_CLEARANCE = 96;

export function TodayScreen(): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const date = useAppSelector(selectViewedDate);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);

  return (
    <View style={styles.page}>
      <View
        style={[styles.header, { top: insets.top }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <DatePill date={date} />
      </View>
      <DayList
        key={date}
        date={date}
        topInset={insets.top + headerHeight}
        bottomInset={insets.bottom + CORNER_CONTROL_CLEARANCE}
      />
      <EdgeFade edge="top" color={colors.page} height={insets.top + headerHeight} />
      <View style={[styles.corners, { bottom: insets.bottom + GUTTER }]}>
        <KeepButton />
        <RoundButton
          icon="cog-6-tooth"
          label="Settings"
          onPress={() => router.navigate("/settings")}
        />
      </View>
      <ToastHost bottomOffset={GUTTER + MIN_TARGET_SIZE + 12} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { position: "absolute", left: GUTTER, right: GUTTER, zIndex: 1, paddingTop: 8 },
  corners: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
}));
