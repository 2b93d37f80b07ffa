import type { ProcedureInput } from '@govproc/core/catalog';

/** A procedure that a spouse signs too, if there is one. */
export const HOUSING: ProcedureInput = {
  id: 'housing',
  name: 'Housing grant',
  mode: 'online',
  needsSignature: true,
  declaration: 'All that I state here is true.',
  fields: [
    { key: 'address', label: 'Address', type: 'text', required: true },
    { key: 'married', label: 'Married', type: 'choice', options: ['Yes', 'No'], required: true },
  ],
  signers: [{ key: 'spouse', label: 'Spouse', when: { field: 'married', is: 'Yes' } }],
};
