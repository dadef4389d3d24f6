import type { Services } from '../../src/services/types';
import { PRINT_PATH } from '../server/printPath';
import { createBlobFiles } from './blobFiles';
import { FrameHtmlView } from './FrameHtmlView';
import { createIndexedDbStorage } from './indexedDbStorage';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the phone: sharing downloads the file, and the preview's server prints. */
export function createBrowserServices(): Services {
  const files = createBlobFiles();
  return {
    storage: createIndexedDbStorage(),
    files,
    documentPicker: {
      async pickFile() {
        const file = await chooseFile();
        return file && files.addBlob(file);
      },
    },
    sharing: {
      shareFile: async ({ uri, name }) => downloadBlob(files.getBlob(uri), name),
      shareText: async (text) => downloadBlob(new Blob([text]), 'result.txt'),
    },
    printer: {
      async printToFile(html) {
        const response = await fetch(PRINT_PATH, { method: 'POST', body: html });
        if (!response.ok) throw new Error(`${PRINT_PATH} responded with status ${response.status}`);
        return files.addBlob(await response.blob());
      },
    },
    haptics: { play: () => undefined },
    HtmlView: FrameHtmlView,
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
  };
}
