/** A Babel plugin that turns `import(path)` into `require(path)`: Jest runs CommonJS only. */
module.exports = function createDynamicImportPlugin({ template }) {
  const buildRequire = template.expression('Promise.resolve().then(() => require(SPECIFIER))');
  return {
    visitor: {
      Import({ parentPath }) {
        parentPath.replaceWith(buildRequire({ SPECIFIER: parentPath.node.arguments[0] }));
      },
    },
  };
};
