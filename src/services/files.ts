/** Temporary files in the cache directory. */
export interface MediaStore {
  /**
   * Writes `chunks` to `fileName`, replacing any such file, and resolves to its `file://` URI.
   * When `chunks` throws or a write fails, it deletes the partial file and rejects with that error.
   */
  put: (
    fileName: string,
    chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ) => Promise<string>;
  /** Reads a URI from `put` or from `FilePicker`. */
  get: (uri: string) => Promise<Uint8Array>;
  /** Deletes a URI from `put`, `FilePicker` or the camera. A missing file is not an error. */
  remove: (uri: string) => Promise<void>;
  /** Deletes every exported file, picked copy and page photo that remains. */
  clear: () => Promise<void>;
}

export interface SharedFile {
  uri: string;
  mimeType: string;
}

export type ShareOutcome = 'shared' | 'dismissed';

export interface ShareSheet {
  shareFile: (file: SharedFile) => Promise<ShareOutcome>;
}

export interface PickedFile {
  /** The URI of a temporary copy; removing it leaves the reader's file intact. */
  uri: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the picker is dismissed. */
  pickFile: () => Promise<PickedFile | null>;
}
