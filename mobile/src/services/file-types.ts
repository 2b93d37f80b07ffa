const NAMES: Record<string, string> = {
  'image/jpeg': 'JPG',
  'text/plain': 'TXT',
  'application/msword': 'DOC',
  'application/vnd.ms-excel': 'XLS',
  'application/vnd.oasis.opendocument.text': 'ODT',
  'application/vnd.oasis.opendocument.spreadsheet': 'ODS',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': 'DOCX',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'XLSX',
};

/** Media types as people know them: "PDF, JPG, PNG". */
export function formatNames(mimeTypes: readonly string[]): string {
  return mimeTypes.map((mime) => NAMES[mime] ?? mime.replace(/.*\//, '').toUpperCase()).join(', ');
}
