import type { TestAgency } from '../../testing';
import { makeForm } from '../pdf/testing/make-pdf';
import { HOUSING } from './scenes';

const box = (name: string, label: string, rect: string, more: string) =>
  `/T (${name}) /TU (${label}) /F 4 /Rect [${rect}] ${more}`;

/** An officer's signature box comes before the holder's, as on many real forms. */
export const permitForm = () =>
  makeForm([
    box('officer', 'Officer', '72 500 300 560', '/FT /Sig'),
    box('holder', 'Permit holder', '72 400 300 460', '/FT /Sig'),
    box('plate', 'Number plate', '72 640 300 660', '/FT /Tx /Ff 2 /MaxLen 8'),
    box('zone', 'Zone', '72 600 300 620', '/FT /Tx'),
  ]);

/** Publishes `HOUSING` on a form of the agency's own, with a box for each signer and the office. */
export async function publishHousingForm(agency: TestAgency, more = {}) {
  const { fileKey } = await agency.upload(
    makeForm([
      box('name', 'Name', '72 640 400 660', '/FT /Tx'),
      box('address', 'Address', '72 600 400 620', '/FT /Tx'),
      box('applicant', 'Signature of applicant', '72 480 300 550', '/FT /Sig'),
      box('spouse', 'Signature of spouse', '72 380 300 450', '/FT /Sig'),
      box('spouseName', 'Name of spouse', '320 380 540 400', '/FT /Tx'),
      box('grant', 'Grant number', '72 300 300 320', '/FT /Tx'),
    ]),
  );
  const fills = [
    { into: 'name', value: 'fullName' as const },
    { into: 'address', answer: 'address' },
    { into: 'spouseName', value: 'fullName' as const, signer: 'spouse' },
  ];
  await agency.publish([
    {
      ...HOUSING,
      ...more,
      template: { fileKey, signField: 'applicant', fills },
      signers: HOUSING.signers?.map((signer) => ({ ...signer, signField: 'spouse' })),
    },
  ]);
}
