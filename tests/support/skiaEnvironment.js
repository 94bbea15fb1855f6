const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { compileFunction } = require('node:vm');

const CANVAS_KIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/** CanvasKit checks its arguments with instanceof, so it must be evaluated in the test's realm. */
function initializeCanvasKit(parsingContext) {
  // Expo's TextDecoder, which that realm has, lacks UTF-16.
  const scope = {
    module: {},
    exports: {},
    require,
    TextDecoder,
    __dirname: path.dirname(CANVAS_KIT_PATH),
  };
  const source = readFileSync(CANVAS_KIT_PATH, 'utf8');
  compileFunction(source, Object.keys(scope), { parsingContext })(...Object.values(scope));
  return scope.module.exports();
}

/**
 * React Native's Jest environment with the `CanvasKit` global, from which
 * `@shopify/react-native-skia/jestSetup.js` creates a `Skia` that really draws.
 */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit(this.getVmContext());
  }
};
