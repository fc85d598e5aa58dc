import type { ReactNode } from "react";
import { Children, Fragment, isValidElement } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { SwitchIndicator } from "./SwitchIndicator";
import { Touchable } from "./Touchable";

export interface RowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** A short figure or state, in mono. */
  value?: string;
  isDestructive?: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Row({
  title,
  description,
  icon,
  value,
  isDestructive = false,
  children,
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon !== undefined && <Icon name={icon} size={22} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText color={isDestructive ? "destructive" : "text"} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="monoDetail" color="supportingText" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="small" color="supportingText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends Omit<RowProps, "children"> {
  onPress: () => void;
  /** Null for a row that acts in place. */
  trailingIcon?: IconName | null;
}

export function LinkRow({
  onPress,
  trailingIcon = "chevron-right",
  ...rowProps
}: LinkRowProps): ReactNode {
  const { title, value, description } = rowProps;
  return (
    <Touchable
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={onPress}
    >
      <Row {...rowProps}>{trailingIcon !== null && <Icon name={trailingIcon} size={18} />}</Row>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowProps, "children" | "value"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <SwitchIndicator isOn={isOn} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, padding: 0 },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 16, backgroundColor: colors.divider },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  text: { flexShrink: 1 },
}));
