const { readFileSync } = require('node:fs');
const path = require('node:path');
const { compileFunction } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

const CANVASKIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/**
 * Loads CanvasKit inside the test's realm. Skia's own Jest environment loads it outside, where its
 * `instanceof Array` checks reject a test's arrays, so no gradient can be drawn.
 */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const source = `${readFileSync(CANVASKIT_PATH, 'utf8')}\nreturn CanvasKitInit();`;
    const options = { filename: CANVASKIT_PATH, parsingContext: this.getVmContext() };
    const loadCanvasKit = compileFunction(source, ['require', '__dirname'], options);
    this.global.CanvasKit = await loadCanvasKit(require, path.dirname(CANVASKIT_PATH));
  }
};
