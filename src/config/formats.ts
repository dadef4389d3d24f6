/** Version of the stored records. Raising it requires a migration from every released version. */
export const STORAGE_FORMAT_VERSION = 1;

/** The `schema` field of plan, report and backup files. */
export const FILE_SCHEMA_VERSION = 1;

/** iOS appends an extension to a shared file whose UTI does not match its MIME type. */
export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
} as const;

export const A4_SIZE_POINTS = { width: 595, height: 842 } as const;

export const PRINT_TIMEOUT_MS = 30_000;
