import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { A4_SIZE_POINTS, PRINT_TIMEOUT_MS } from '../../config/formats';
import type { Printer } from '../types';

export function createPrinter(): Printer {
  // Concurrent print jobs never finish, and a single one can hang too.
  const enqueue = pLimit(1);
  return {
    printToFile: (html) =>
      enqueue(async () => {
        // Without `textZoom`, Android prints at the system text size and overflows the pages.
        const printJob = printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
        const { uri } = await pTimeout(printJob, { milliseconds: PRINT_TIMEOUT_MS });
        return uri;
      }),
  };
}
