import type { Files } from '~/common/services/Files';
import type { FontName, FontReader } from '~/common/services/FontReader';
import type { Printer } from '~/common/services/Printer';
import type { FileFormat, Sharing } from '~/common/services/Sharing';

const PRINT_OUTPUT_URI = 'file:///cache/print.pdf';

/** Files, printer and share sheet in memory. A "PDF" holds the HTML that it was printed from. */
export class MemoryDocuments implements Files, Printer, Sharing, FontReader {
  textByUri = new Map<string, string>();
  sharedFiles: { uri: string; format: FileFormat; text: string }[] = [];
  printedUris: string[] = [];

  getUri(path: string): string {
    return `file:///documents/${path}`;
  }

  readText(uri: string): string {
    const text = this.textByUri.get(uri);
    if (text === undefined) throw new Error(`ENOENT: ${uri} does not exist`);
    return text;
  }

  async getSize(path: string): Promise<number> {
    return this.readText(this.getUri(path)).length;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.textByUri.set(this.getUri(path), text);
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    await this.writeText(path, this.readText(sourceUri));
    this.textByUri.delete(sourceUri);
  }

  async removeDirectory(path: string): Promise<void> {
    [...this.textByUri.keys()]
      .filter(uri => uri.startsWith(this.getUri(`${path}/`)))
      .forEach(uri => this.textByUri.delete(uri));
  }

  async printToFile(html: string): Promise<string> {
    this.textByUri.set(PRINT_OUTPUT_URI, html);
    return PRINT_OUTPUT_URI;
  }

  async printFile(uri: string): Promise<void> {
    this.printedUris.push(uri);
  }

  async shareFile(uri: string, format: FileFormat): Promise<void> {
    this.sharedFiles.push({ uri, format, text: this.readText(uri) });
  }

  async readBase64(fontName: FontName): Promise<string> {
    return btoa(fontName);
  }
}
