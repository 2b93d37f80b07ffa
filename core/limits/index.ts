export const MB = 1024 * 1024;

/** What the product accepts. App and server refuse anything past these with the same numbers. */
export const LIMITS = {
  defaultUploadMB: 10,
  uploadMB: 50,
  imagePixels: 100_000_000,
  looseUploadsMB: 200,
  looseUploadDays: 30,
  filesPerDocument: 20,
  jsonBodyMB: 1,
  messageChars: 4000,
  catalogProcedures: 20_000,
  catalogMB: 50,
  procedureFields: 1000,
  groupEntries: 200,
  procedureDocuments: 300,
  signedPdfPages: 500,
  /** Photos or scanned pages of one report. A PDF's own text may run to `reportPages`. */
  studyPages: 30,
  reportPages: 500,
  /** Ten years of monthly panels are 120 files, or about 5,000 results. */
  importFiles: 300,
  importResults: 25_000,
  studyValues: 500,
  patients: 20,
  healthNotes: 500,
  noteChars: 200,
  visitTests: 30,
  visitQuestions: 20,
  questionChars: 500,
  /** The longest that a server may wait for its model, and so the app for a reading. */
  readingSeconds: 300,
} as const;
