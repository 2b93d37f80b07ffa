import { newSheet } from './paper';

interface Slip {
  lab?: string;
  dateLine?: string;
  patient?: string;
  /** Name, result, unit and range. */
  rows?: string[][];
  password?: string;
}

/** A short report on a small page, which OCR reads quickly. */
export function slip({
  lab = 'Alder Creek Diagnostics',
  dateLine = 'Collected: 14 March 2024',
  patient,
  rows = [
    ['Glucose, fasting', '92', 'mg/dL', '70 - 99'],
    ['Potassium', '4.2', 'mmol/L', '3.5 - 5.1'],
  ],
  password,
}: Slip = {}) {
  const sheet = newSheet({
    size: [380, 130 + 18 * rows.length],
    userPassword: password,
    pdfVersion: '1.7',
  });
  sheet.write(lab, 24, { font: 'Helvetica-Bold', size: 14 });
  sheet.down(20);
  sheet.write(dateLine, 24);
  if (patient) sheet.write(`Patient: ${patient}`, 200);
  sheet.down(10);
  for (const cells of rows) {
    sheet.down(18);
    cells.forEach((cell, index) => sheet.write(cell, [24, 160, 215, 290][index]));
  }
  return sheet.finish();
}
