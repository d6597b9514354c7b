export interface Printer {
  /** Renders `html` to an A4 PDF and resolves to the URI of a temporary file. */
  printToFile(html: string): Promise<string>;
  /** Opens the system's print dialog. Resolves also when the user dismisses it. */
  printFile(uri: string): Promise<void>;
}
