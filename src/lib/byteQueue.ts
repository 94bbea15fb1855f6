/** Accumulates small byte arrays and returns them as one. */
export class ByteQueue {
  private parts: Uint8Array[] = [];
  private totalByteLength = 0;

  get byteLength(): number {
    return this.totalByteLength;
  }

  enqueue(bytes: Uint8Array): void {
    this.parts.push(bytes);
    this.totalByteLength += bytes.length;
  }

  dequeueAll(): Uint8Array {
    const bytes = new Uint8Array(this.totalByteLength);
    let offset = 0;
    for (const part of this.parts) {
      bytes.set(part, offset);
      offset += part.length;
    }
    this.parts = [];
    this.totalByteLength = 0;
    return bytes;
  }
}
