export type FileFormat = 'pdf' | 'csv';

export interface Sharing {
  /** Opens the system's share sheet. Resolves also when the user dismisses it. */
  shareFile(uri: string, format: FileFormat): Promise<void>;
}
