import { expect, test } from "vitest";

import { parseConfig } from "../../server/src/config";

const DATABASE_URL = "postgres://keep@127.0.0.1/keep";

test("DATABASE_URL alone is valid", () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ PORT: 3000, s3: null });
});

test("each disabled feature is named in a warning", () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    warnings: [
      expect.stringContaining("SMTP_URL"),
      expect.stringContaining("APPLE_BUNDLE_ID"),
      expect.stringContaining("GOOGLE_PACKAGE_NAME"),
    ],
  });
});

test("a partly configured feature names only its missing variables", () => {
  const config = parseConfig({
    DATABASE_URL,
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "keep@example.com",
    PUBLIC_URL: "",
  });

  expect(config.warnings[0]).toBe("Password reset is disabled. Missing: PUBLIC_URL");
});

test.each([
  ["DATABASE_URL", "mysql://keep:secret@127.0.0.1/keep"],
  ["PORT", "secret"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "10.0.0.0/8, secret"],
  ["STORE_ENVIRONMENT", "Xcode"],
  ["STORE_ENVIRONMENT", "LocalTesting"],
])("%s=%s is rejected by name, without its value", (name, value) => {
  const parseInvalidConfig = () => parseConfig({ DATABASE_URL, [name]: value });

  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

test("a partial S3 configuration does not fall back to a directory", () => {
  expect(() => parseConfig({ DATABASE_URL, S3_BUCKET: "copies" })).toThrow(
    /S3_ENDPOINT: Required.*S3_ACCESS_KEY_ID: Required/,
  );
});
