import { useEffect, useState } from 'react';

import type { Colors } from '../config/theme';
import { buildPdfViewerHtml } from '../services/formats/pdfViewer/buildPdfViewerHtml';
import { parseCsvCells } from '../services/formats/reportCsv';
import type { ExportedFile, Files } from '../services/types';
import { useTheme } from './ui/useTheme';
import { useServices } from './useApp';

export type FilePreview =
  | { type: 'loading' }
  | { type: 'failed' }
  | { type: 'pdf'; viewerHtml: string }
  | { type: 'csv'; rows: string[][] }
  | { type: 'json'; lines: string[] };

async function readPreview(
  files: Files,
  { uri, type }: ExportedFile,
  colors: Colors,
): Promise<FilePreview> {
  if (type === 'pdf') {
    return { type, viewerHtml: buildPdfViewerHtml(await files.readBase64(uri), colors) };
  }
  const text = new TextDecoder().decode(await files.readBytes(uri));
  return type === 'csv' ? { type, rows: parseCsvCells(text) } : { type, lines: text.split('\n') };
}

/** Reads an exported file back from the cache, so that the preview shows what would be shared. */
export function useFilePreview(file: ExportedFile): FilePreview {
  const { files } = useServices();
  const { colors } = useTheme();
  const [preview, setPreview] = useState<FilePreview>({ type: 'loading' });

  useEffect(() => {
    readPreview(files, file, colors).then(setPreview, () => setPreview({ type: 'failed' }));
  }, [files, file, colors]);
  return preview;
}
