/** The TrueType files of Literata that the PDF embeds. */
export interface PdfFonts {
  regular: Uint8Array;
  italic: Uint8Array;
  semiBold: Uint8Array;
  /** Fonts for characters that Literata lacks, tried in order before the system's fonts. */
  fallbacks?: Uint8Array[];
}
