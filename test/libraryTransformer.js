const { transformSync } = require('esbuild');

/**
 * Compiles a library to CommonJS, many times faster than Babel. `platform` is inlined as
 * babel-preset-expo inlines it. esbuild cannot parse Flow, so React Native itself needs Babel.
 */
exports.createTransformer = ({ platform }) => ({
  process: (sourceText, sourcePath) =>
    transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      sourcemap: true,
    }),
});
