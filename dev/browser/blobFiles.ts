import type { Files } from '../../src/services/types';

export interface BlobFiles extends Files {
  /** Stores `blob` under a new URI. */
  addBlob(blob: Blob): string;
  getBlob(uri: string): Blob;
}

/** A cache in memory, which lasts until the page reloads. */
export function createBlobFiles(): BlobFiles {
  const blobs = new Map<string, Blob>();

  function getBlob(uri: string): Blob {
    const blob = blobs.get(uri);
    if (!blob) throw new Error(`No file at uri ${uri}`);
    return blob;
  }

  const readBytes = async (uri: string): Promise<Uint8Array> =>
    new Uint8Array(await getBlob(uri).arrayBuffer());

  return {
    getBlob,
    addBlob(blob) {
      const uri = `cache/${crypto.randomUUID()}`;
      blobs.set(uri, blob);
      return uri;
    },
    getExportUri: (fileName) => `cache/exports/${fileName}`,
    writeText: async (uri, text) => void blobs.set(uri, new Blob([text])),
    async move(sourceUri, targetUri) {
      blobs.set(targetUri, getBlob(sourceUri));
      blobs.delete(sourceUri);
    },
    getSize: async (uri) => getBlob(uri).size,
    readBytes,
    readBase64: async (uri) => (await readBytes(uri)).toBase64(),
    delete: async (uri) => void blobs.delete(uri),
    clearCache: async () => blobs.clear(),
  };
}
