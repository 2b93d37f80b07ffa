import { randomUUID } from 'node:crypto';
import type { Study, StudyInput, StudyValueInput } from '@govproc/core/studies';
import type { Client } from '../../testing';

export function glucose(value: number, changes: Partial<StudyValueInput> = {}): StudyValueInput {
  return { name: 'Glucose', value, unit: 'mg/dL', refLow: 70, refHigh: 100, ...changes };
}

export function newStudy(given: Partial<StudyInput> = {}): StudyInput {
  return {
    id: randomUUID(),
    date: '2024-03-10',
    lab: 'Harbour Lab',
    values: [glucose(92)],
    ...given,
  };
}

export function addStudy(
  person: Pick<Client, 'post'>,
  given?: Partial<StudyInput>,
): Promise<Study> {
  return person.post('/studies', newStudy(given));
}
