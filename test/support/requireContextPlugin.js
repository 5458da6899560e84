const path = require('node:path');

/** A Babel plugin that replaces Metro's `require.context`, which Jest lacks, with expo-router's. */
module.exports = function requireContextPlugin({ template, types }) {
  const buildContext = template.expression(
    "require('expo-router/testing-library').getMockContext(%%directory%%)",
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        const isProjectFile = !filename.includes('node_modules');
        if (!isProjectFile || !call.get('callee').matchesPattern('require.context')) return;
        const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
        call.replaceWith(buildContext({ directory: types.stringLiteral(directory) }));
      },
    },
  };
};
