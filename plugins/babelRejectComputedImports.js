/**
 * zip.js loads optional codecs with `import(uri)`, marked so that Metro leaves it in the bundle.
 * Hermes cannot compile that expression, and the app registers no such codec.
 */
module.exports = function rejectComputedImports({ template, types }) {
  return {
    visitor: {
      CallExpression(call) {
        const { callee, arguments: callArguments } = call.node;
        if (!types.isImport(callee) || types.isStringLiteral(callArguments[0])) return;
        call.replaceWith(
          template.expression.ast`Promise.reject(new Error("import() requires a string literal"))`,
        );
      },
    },
  };
};
