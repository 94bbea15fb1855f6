require('@shopify/react-native-skia/jestSetup.js');

// When a global Buffer exists, @exodus/bytes assumes that TextDecoder is Node's, and its import
// throws on Expo's. Hermes has no Buffer, so the package is evaluated without one here too.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
