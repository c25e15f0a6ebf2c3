/** Turns a board font or image into its bytes, which Skia's `loadData` accepts in place of a bundled asset. */
module.exports = {
  process: (_source, path) => ({
    code: `module.exports = new Uint8Array(require('node:fs').readFileSync(${JSON.stringify(path)}));`,
  }),
};
