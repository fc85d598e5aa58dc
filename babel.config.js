module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    overrides: [
      {
        test: (filePath) => filePath?.includes("@zip.js"),
        plugins: ["./plugins/babelRejectComputedImports"],
      },
    ],
  };
};
