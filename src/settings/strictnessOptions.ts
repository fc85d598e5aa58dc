import type { Strictness } from "../memories/rules/clutter";

interface StrictnessOption {
  value: Strictness;
  label: string;
  description: string;
}

export const STRICTNESS_OPTIONS: Readonly<Record<Strictness, StrictnessOption>> = {
  relaxed: {
    value: "relaxed",
    label: "Relaxed",
    description: "Leaves out only the most obvious receipts, documents and screens.",
  },
  balanced: {
    value: "balanced",
    label: "Balanced",
    description: "Leaves out most receipts, documents and photos of screens.",
  },
  strict: {
    value: "strict",
    label: "Strict",
    description: "Also leaves out doubtful photos, and now and then a real memory.",
  },
};
