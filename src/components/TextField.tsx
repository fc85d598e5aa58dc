import type { ReactNode, Ref } from "react";
import type { TextInputProps } from "react-native";
import { TextInput, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { RADII, TEXT_STYLES } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { AppText } from "./AppText";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  errorMessage?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <AppText variant="small" color="supportingText" aria-hidden>
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          {...inputProps}
          style={[
            styles.input,
            accessory !== undefined && styles.inputWithAccessory,
            hasError && styles.invalidInput,
          ]}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {hasError && (
        <AppText variant="small" color="destructive" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.icon,
    borderRadius: RADII.field,
    borderCurve: "continuous",
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  inputWithAccessory: { paddingRight: 48 },
  invalidInput: { borderColor: colors.destructive },
  accessory: { position: "absolute", top: 0, right: 2, bottom: 0, justifyContent: "center" },
}));
