/** Rewrites Metro's `require.context(directory)`, which Jest lacks, to call requireContext.ts. */
module.exports = function requireContextPlugin({ template, types }) {
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get("callee").matchesPattern("require.context")) return;
        const modulePath = types.stringLiteral(`${__dirname}/requireContext.ts`);
        const [directory] = call.node.arguments;
        call.replaceWith(
          template.expression.ast`require(${modulePath}).createContext(__dirname, ${directory})`,
        );
      },
    },
  };
};
