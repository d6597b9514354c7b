import type { ComponentType } from 'react';

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

/** Fills its parent with the pages of a PDF. */
export type PdfViewer = ComponentType<PdfViewerProps>;
