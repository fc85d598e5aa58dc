export type PhoneOs = "ios" | "android";

export const PHONE_OSES: readonly PhoneOs[] = ["ios", "android"];

/** The platform that every double imitates. `apiLevel` applies to Android only. */
export const phone = { os: "ios" as PhoneOs, apiLevel: 35 };

export function setPhone(os: PhoneOs, apiLevel = 35) {
  Object.assign(phone, { os, apiLevel });
}

/** Expo rejects with an error whose `code` is derived from the native exception's class name. */
export function createCodedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
