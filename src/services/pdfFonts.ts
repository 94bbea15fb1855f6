/** The TrueType files of Literata that the PDF embeds. */
export interface PdfFonts {
  regular: Uint8Array;
  italic: Uint8Array;
  semiBold: Uint8Array;
}
