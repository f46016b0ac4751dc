const {compilerOptions} = require('./tsconfig.json');

// tsconfig.json is the only list of absolute imports: "theme/*" becomes the alias "theme".
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      exclude: filename => filename?.includes('node_modules') ?? false,
      plugins: [['module-resolver', {alias, cwd: __dirname}]],
    },
  ],
  env: {
    production: {plugins: ['transform-remove-console']},
    // Metro handles `import()` itself, and Jest does not.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
