export interface Place {
  sheet?: string;
  /** As a spreadsheet numbers it; in JSON, the record's position from 1. */
  row?: number;
  /** The header, as the file spells it. */
  column?: string;
}

/** An error stops an import; a warning does not. */
export interface Problem extends Place {
  severity: 'error' | 'warning';
  message: string;
}

export const errorAt = (place: Place, message: string): Problem => ({
  severity: 'error',
  ...place,
  message,
});

export const warningAt = (place: Place, message: string): Problem => ({
  severity: 'warning',
  ...place,
  message,
});

/** A fault after which no more of the file can be read or written. */
export class CatalogFileError extends Error {
  constructor(
    message: string,
    readonly place: Place = {},
  ) {
    super(message);
  }
}

/** A cell's text for a message: short, on one line, and with nothing that a terminal would obey. */
export function quote(text: string): string {
  return `"${text.slice(0, 70).replace(/\p{Cc}+/gu, ' ')}${text.length > 70 ? '…' : ''}"`;
}
