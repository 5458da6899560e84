export interface PdfDocument {
  /** Must be a valid file name. */
  name: string;
  /** A complete page that loads nothing from the network. */
  html: string;
}

export interface PdfPort {
  /** Prints `document` on A4 and opens the system share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
