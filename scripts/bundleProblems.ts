const FORBIDDEN_PREFIXES: readonly string[] = [
  "/bench/",
  "/dev/",
  "/scripts/",
  "/server/",
  "/tests/",
  "/training/",
  // npm links the dev and server workspaces here.
  "/node_modules/@perennial/",
];

// If the source map's path format changed, no prefix would match and the check would always pass.
const REQUIRED_SOURCES: readonly string[] = [
  "/index.ts",
  "/device/photoLibrary.ts",
  "/src/app/index.tsx",
];

/** `sources` are the paths in a bundle's source map, where "/" is the project root. */
export function findBundleProblems(sources: readonly string[]): string[] {
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_PREFIXES.some((prefix) => source.startsWith(prefix)),
  );
  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  return [
    ...forbiddenSources.map((source) => `The bundle must not contain ${source}`),
    ...missingSources.map((source) => `The bundle must contain ${source}`),
  ];
}
