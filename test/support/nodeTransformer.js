const { transformSync } = require('esbuild');

// Compiles domain and backend code with the same tool as the deployed bundle.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    }),
};
