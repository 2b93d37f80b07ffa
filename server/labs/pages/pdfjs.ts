const { push } = Array.prototype;
const { parse } = JSON;

const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
// Starting a worker loads the other half of pdf.js, which brings its own polyfills.
const worker = new pdfjs.PDFWorker();
await worker.promise;
worker.destroy();

// On Node 20 the polyfills replace these two for the whole process with far slower ones, for the
// sake of corners of the standard that neither pdf.js nor we use.
Object.assign(Array.prototype, { push });
Object.assign(JSON, { parse });

export const { getDocument, Util } = pdfjs;
