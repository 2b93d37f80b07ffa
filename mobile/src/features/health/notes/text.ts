import { defineText } from '@/i18n';

export const [useNoteText] = defineText(
  'health-notes',
  {
    notes: 'Notes',
    hint: 'Mark when something changed, such as a new medicine. Notes show on every chart.',
    add: 'Add a note',
    change: 'Change the note',
    text: 'What happened',
    textHint: 'For example: Started metformin',
    textMissing: 'Write a few words.',
    date: 'When',
    save: 'Save note',
    delete: 'Delete note',
    showAll: 'Show all notes',
  },
  {
    notes: 'Notas',
    hint: 'Marque cuándo cambió algo, como un medicamento nuevo. Las notas salen en todas las gráficas.',
    add: 'Añadir una nota',
    change: 'Modificar la nota',
    text: 'Qué pasó',
    textHint: 'Por ejemplo: Empecé con metformina',
    textMissing: 'Escriba unas palabras.',
    date: 'Cuándo',
    save: 'Guardar nota',
    delete: 'Eliminar nota',
    showAll: 'Mostrar todas las notas',
  },
);
