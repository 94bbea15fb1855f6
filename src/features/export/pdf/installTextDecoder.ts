import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit constructs an 'ascii' decoder at import and 'utf-16be' decoders while it parses a font.
// Expo's global TextDecoder accepts UTF-8 only, so this module must be evaluated before fontkit.
globalThis.TextDecoder = TextDecoder;
