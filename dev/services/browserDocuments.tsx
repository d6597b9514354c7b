// A page cannot create a PDF, so in the preview a "PDF" holds the HTML that a phone would print.
import { Asset } from 'expo-asset';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { FONT_ASSETS } from '~/common/constants/fonts';
import { PAGE_SIZE } from '~/common/constants/print';
import type { Files } from '~/common/services/Files';
import type { FontReader } from '~/common/services/FontReader';
import type { PdfViewerProps } from '~/common/services/PdfViewer';
import type { Printer } from '~/common/services/Printer';
import type { Sharing } from '~/common/services/Sharing';

const openCache = (): Promise<Cache> => caches.open('documents');
const getUri = (path: string): string => `${location.origin}/documents/${path}`;
const createHtmlBlob = (html: BlobPart): Blob => new Blob([html], { type: 'text/html' });

async function readBlob(uri: string): Promise<Blob> {
  const response = await (await openCache()).match(uri);
  if (!response) throw new Error(`${uri} does not exist`);
  return response.blob();
}

export const browserFiles: Files = {
  getUri,
  getSize: async path => (await readBlob(getUri(path))).size,
  writeText: async (path, text) => (await openCache()).put(getUri(path), new Response(text)),
  moveFile: async (sourceUri, path) =>
    (await openCache()).put(getUri(path), new Response(await (await fetch(sourceUri)).blob())),
  async removeDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getUri(`${path}/`)));
    await Promise.all(requests.map(request => cache.delete(request)));
  },
};

export const browserPrinter: Printer = {
  printToFile: async html => URL.createObjectURL(createHtmlBlob(html)),
  async printFile(uri) {
    const printWindow = window.open(URL.createObjectURL(await readBlob(uri)));
    printWindow?.addEventListener('load', () => printWindow.print());
  },
};

export const browserSharing: Sharing = {
  async shareFile(uri, format) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(uri));
    link.download = `${uri.split('/').pop()}${format === 'pdf' ? '.html' : ''}`;
    link.click();
  },
};

export const browserFontReader: FontReader = {
  async readBase64(fontName) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontName]).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
};

export function BrowserPdfViewer({ uri, onError }: PdfViewerProps): ReactElement | null {
  const [html, setHtml] = useState('');
  useEffect(() => {
    readBlob(uri)
      .then(blob => blob.text())
      .then(setHtml, onError);
  }, [uri, onError]);
  // On a desktop, the body is narrower than the window.
  const zoom = Math.min(useWindowDimensions().width, document.body.clientWidth) / PAGE_SIZE.width;
  const previewStyle = `<style>body{background:${COLORS.surfaceSunken}}.page{margin:0 auto 16px}</style>`;
  // A sandboxed frame can stay blank when its srcDoc changes while it is being created.
  if (!html) return null;
  return (
    <iframe
      title="PDF"
      sandbox=""
      srcDoc={html.replace('</head>', `${previewStyle}</head>`)}
      style={{ flex: 1, border: 0, zoom }}
    />
  );
}
