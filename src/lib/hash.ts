/** 32-bit FNV-1a. Colors and spine sizes derive from it, so its output must never change. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  // The low bits of FNV are weak, and callers take a small modulus.
  return (hash ^ (hash >>> 16)) >>> 0;
}
