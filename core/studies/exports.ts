export const EXPORT_FORMATS = ['csv', 'fhir'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORTS: Record<ExportFormat, { name: string; mime: string }> = {
  csv: { name: 'lab-results.csv', mime: 'text/csv' },
  fhir: { name: 'lab-results.fhir.json', mime: 'application/fhir+json' },
};

/** Names the extension of an exported Observation that holds the rest of what the lab printed. */
export const PRINTED_EXTENSION = 'urn:govproc:fhir:printed-result';
