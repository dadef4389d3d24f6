import { View } from 'react-native';

import { createSequentialIds } from '../../dev/seed/recordFactory';
import { createFakeFiles } from './fakeFiles';
import { createFakeStorage } from './fakeStorage';

/** Tests read the page from `html` and play its part through the `message` and `error` events. */
function FakeHtmlView({ label, ...props }) {
  return <View accessible aria-label={label} {...props} />;
}

export function createFakeServices(entries = []) {
  const files = createFakeFiles();
  let timeMs = Date.parse('2027-01-10T09:00:00Z');
  let pickedContent = null;

  function addFile(uri, content) {
    files.contents.set(uri, Buffer.from(content));
    return uri;
  }

  return {
    storage: createFakeStorage(entries),
    files,
    documentPicker: {
      /** `null` makes the user cancel. */
      setPickedContent(content) {
        pickedContent = content;
      },
      pickFile: async () =>
        pickedContent === null ? null : addFile('cache/picked', pickedContent),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    // The "PDF" is the HTML itself, so that a test can follow it to the preview.
    printer: { printToFile: jest.fn(async (html) => addFile('cache/printed', html)) },
    haptics: { play: jest.fn() },
    HtmlView: FakeHtmlView,
    getCurrentTime: () => new Date((timeMs += 1000)),
    createId: createSequentialIds('fa4e'),
  };
}
