/** An in-memory `Files`. A failing write leaves a partial file, as a full disk does. */
export function createFakeFiles() {
  function getContent(uri) {
    if (!files.contents.has(uri)) throw new Error(`No file at uri ${uri}`);
    return files.contents.get(uri);
  }

  const files = {
    contents: new Map(),
    shouldFailWrites: false,

    getExportUri: (fileName) => `cache/exports/${fileName}`,
    async writeText(uri, text) {
      files.contents.set(uri, Buffer.from(files.shouldFailWrites ? text.slice(0, 10) : text));
      if (files.shouldFailWrites) throw new Error('Injected write failure');
    },
    async move(sourceUri, targetUri) {
      if (files.shouldFailWrites) throw new Error('Injected move failure');
      files.contents.set(targetUri, getContent(sourceUri));
      files.contents.delete(sourceUri);
    },
    getSize: async (uri) => getContent(uri).length,
    readBytes: jest.fn(async (uri) => getContent(uri)),
    readBase64: async (uri) => getContent(uri).toString('base64'),
    delete: async (uri) => void files.contents.delete(uri),
    clearCache: async () => files.contents.clear(),
  };
  return files;
}
