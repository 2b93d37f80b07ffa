import { procedureSchema, type ProcedureInput } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { slug } from '../cells/slug';
import type { CatalogContent } from './write-catalog';

const asked = (label: string, required = true) => ({ key: slug(label), label, required });

const SHARED = {
  id: 'P-001',
  mode: 'both',
  durationDays: 10,
  durationMinDays: 5,
  businessDays: true,
  guestAllowed: true,
  url: 'https://example.org/p-001',
  updatedOn: '2026-01-31',
} as const;

const EXAMPLES: Record<Language, ProcedureInput> = {
  en: {
    ...SHARED,
    name: 'Example: dog license',
    category: 'Animals',
    description:
      'Replace this row with your own, one for each procedure. Only the name is required.',
    fee: { amount: 15, currency: 'USD', text: 'For each dog' },
    eligibility: 'Residents who keep a dog older than four months.',
    requirements: ['The dog has a microchip', 'For a guide dog:', 'The trainer’s letter'],
    steps: ['Send the form', 'Collect the tag'],
    outcome: 'A tag, valid for a year.',
    requiredDocs: [
      asked('Vaccination record'),
      asked('Photo of the dog', false),
      { ...asked('Insurance policy'), when: { field: 'size', is: 'Large' } },
    ],
    notices: [{ text: 'A large dog needs a fenced yard.', when: { field: 'size', is: 'Large' } }],
    fees: [{ when: { field: 'size', is: 'Small' }, fee: { amount: 10, currency: 'USD' } }],
    fields: [
      { ...asked('Name of the dog'), type: 'text' },
      { ...asked('Date of birth', false), type: 'date' },
      { ...asked('Size'), type: 'choice', options: ['Small', 'Medium', 'Large'] },
    ],
    department: 'Animal Services',
    offices: [
      {
        name: 'Main office',
        address: '1 Example Street',
        hours: 'Weekdays, 9:00 to 16:00',
        phone: '202 555 0100',
      },
    ],
    legalBasis: 'Animal Code, section 4',
    keywords: ['pet', 'puppy'],
  },
  es: {
    ...SHARED,
    name: 'Ejemplo: registro de un perro',
    category: 'Animales',
    description: 'Cambie esta fila por las suyas, una por trámite. Solo el nombre es obligatorio.',
    fee: { amount: 15, currency: 'USD', text: 'Por cada perro' },
    eligibility: 'Vecinos con un perro de más de cuatro meses.',
    requirements: ['El perro lleva microchip', 'Si es un perro guía:', 'Carta del entrenador'],
    steps: ['Envíe el formulario', 'Recoja la placa'],
    outcome: 'Una placa válida por un año.',
    requiredDocs: [
      asked('Carné de vacunas'),
      asked('Foto del perro', false),
      { ...asked('Póliza de seguro'), when: { field: 'tamano', is: 'Grande' } },
    ],
    notices: [
      { text: 'Un perro grande necesita patio cercado.', when: { field: 'tamano', is: 'Grande' } },
    ],
    fees: [{ when: { field: 'tamano', is: 'Pequeño' }, fee: { amount: 10, currency: 'USD' } }],
    fields: [
      { ...asked('Nombre del perro'), type: 'text' },
      { ...asked('Fecha de nacimiento', false), type: 'date' },
      { ...asked('Tamaño'), type: 'choice', options: ['Pequeño', 'Mediano', 'Grande'] },
    ],
    department: 'Bienestar Animal',
    offices: [
      {
        name: 'Oficina central',
        address: 'Calle del Ejemplo 1',
        hours: 'Lunes a viernes, de 9:00 a 16:00',
        phone: '0000 0100',
      },
    ],
    legalBasis: 'Reglamento de Animales, artículo 4',
    keywords: ['mascota', 'cachorro'],
  },
};

/** A catalog of one procedure that shows how each column is filled in. */
export const templateCatalog = (language: Language): CatalogContent => ({
  items: [procedureSchema.parse(EXAMPLES[language])],
  synonyms: [],
});
