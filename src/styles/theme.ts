import type { TextStyle } from "react-native";

export interface ThemeColors {
  page: string;
  sheet: string;
  card: string;
  raised: string;
  pill: string;
  pillOutline: string;
  divider: string;
  text: string;
  supportingText: string;
  /** For icons and outlines only: its contrast is too low for small text. */
  icon: string;
  button: string;
  buttonText: string;
  destructive: string;
  backdrop: string;
}

export const LIGHT_COLORS: ThemeColors = {
  page: "#EEEEEE",
  sheet: "#F5F5F4",
  card: "#FAFAF9",
  raised: "#FFFFFF",
  pill: "rgba(250, 250, 249, 0.94)",
  pillOutline: "rgba(214, 211, 209, 0.7)",
  divider: "#DEDAD7",
  text: "#0C0A09",
  supportingText: "#57534D",
  icon: "#79716B",
  button: "#0C0A09",
  buttonText: "#FFFFFF",
  destructive: "#B91C1C",
  backdrop: "rgba(0, 0, 0, 0.35)",
};

export const DARK_COLORS: ThemeColors = {
  page: "#44403B",
  sheet: "#4C4742",
  card: "#504A45",
  raised: "#57534D",
  pill: "rgba(87, 83, 77, 0.94)",
  pillOutline: "rgba(121, 113, 107, 0.5)",
  divider: "#79716B",
  text: "#F8F5F1",
  supportingText: "#D6D3D1",
  icon: "#BEB9B6",
  button: "#F8F5F1",
  buttonText: "#0C0A09",
  destructive: "#FCA5A5",
  backdrop: "rgba(0, 0, 0, 0.48)",
};

/** Prints, exports and toasts look the same in both color schemes. */
export const FIXED_COLORS = {
  paper: "#FFFFFF",
  ink: "#0C0A09",
  supportingInk: "#57534D",
  emptyPhoto: "#E7E5E4",
  toast: "rgba(28, 25, 23, 0.94)",
  toastText: "#FAFAF9",
} as const;

export const FONT_FAMILIES = {
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  mono: "GeistMono_400Regular",
  handwriting: "PatrickHand_400Regular",
} as const;

export const TEXT_STYLES = {
  heading: { fontFamily: FONT_FAMILIES.medium, fontSize: 29, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.medium, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  toast: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  monoYear: { fontFamily: FONT_FAMILIES.mono, fontSize: 18, lineHeight: 24 },
  monoDate: { fontFamily: FONT_FAMILIES.mono, fontSize: 16, lineHeight: 24 },
  monoDetail: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 18 },
  monoCapitals: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export const GUTTER = 20;
export const MAX_CONTENT_WIDTH = 620;
export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.75;

/** Caps the font scale of text in a control that cannot grow, such as a calendar cell. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

export const RADII = { toast: 8, field: 12, card: 16, sheet: 24, pill: 32 } as const;

export const SHADOWS = {
  restingPrint: "0 1px 2px rgba(0, 0, 0, 0.05)",
  openedPrint: "0 14px 20px rgba(0, 0, 0, 0.18)",
  raisedControl: "0 4px 6px rgba(0, 0, 0, 0.1)",
} as const;

export const DURATIONS_MS = { toast: 220, control: 180, backdrop: 140 } as const;

export const SPRINGS = {
  print: { stiffness: 900, damping: 120, mass: 4 },
  menu: { stiffness: 300, damping: 32, mass: 0.9 },
} as const;
