/**
 * The app's private documents. Each `path` is relative to the documents directory, whose absolute
 * path changes with an iOS update: store paths, never URIs.
 */
export interface Files {
  getUri(path: string): string;
  /** Rejects when the file does not exist. */
  getSize(path: string): Promise<number>;
  /** Writes UTF-8 and creates missing directories. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates missing directories. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves also when the directory does not exist. */
  removeDirectory(path: string): Promise<void>;
}
