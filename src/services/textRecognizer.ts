export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** ML Kit can omit `frame` and `cornerPoints` on Android. */
export interface RecognizedLine {
  text: string;
  frame?: Frame | undefined;
  cornerPoints?: readonly Point[] | undefined;
}

/** The fields of ML Kit's result that the app reads. */
export interface TextRecognition {
  blocks: { lines: RecognizedLine[] }[];
}

export interface TextRecognizer {
  recognizeText: (photoUri: string) => Promise<TextRecognition>;
}
