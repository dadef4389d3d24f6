import { MAX_FILE_NAME_BYTES } from '../../config/limits';
import { countUtf8Bytes } from '../model/text';
import type { FileType } from '../types';

/** Letters and digits of any script, with the combining marks that follow them. */
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a name that no path, URI or file system treats specially. */
export function buildFileName(title: string, defaultStem: string, type: FileType): string {
  const extension = `.${type}`;
  const words = title.normalize('NFC').match(WORD) ?? [];

  let stem = '';
  for (const codePoint of words.join('-')) {
    if (countUtf8Bytes(stem + codePoint + extension) > MAX_FILE_NAME_BYTES) break;
    stem += codePoint;
  }
  if (WINDOWS_DEVICE_NAME.test(stem)) stem += `-${defaultStem}`;
  return (stem.replace(/-$/, '') || defaultStem) + extension;
}
