/** What the viewer page posts to the app, as JSON. */
export type PdfViewerMessage = { type: 'loaded'; pageCount: number } | { type: 'failed' };
