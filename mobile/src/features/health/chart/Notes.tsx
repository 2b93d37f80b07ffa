import { noteMarks } from '@govproc/core/charts';
import type { Note } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFontScale } from '@/theme';
import { useWording } from '../wording';
import type { Drawing } from './Plot';

const SIZE = 22;

function Numeral({ label }: { label: string }) {
  const size = SIZE * useFontScale();
  return (
    <View
      className="items-center justify-center rounded-full border border-outline bg-neutral-soft"
      style={{ minWidth: size, height: size }}
    >
      <Text variant="caption" weight="bold" tone="neutral">
        {label}
      </Text>
    </View>
  );
}

/** The number of each note, above its line in the plot. */
export function NoteNumbers({ drawing: { layout, left } }: { drawing: Drawing }) {
  const size = SIZE * useFontScale();
  if (layout.noteXs.length === 0) return null;
  return (
    <View style={{ height: size }}>
      {noteMarks(layout.noteXs, size).map(
        ({ x, label }) =>
          label && (
            <View
              key={label}
              testID="chart-note"
              className="absolute"
              style={{ left: left + x - size / 2 }}
            >
              <Numeral label={label} />
            </View>
          ),
      )}
    </View>
  );
}

export function NoteKey({ notes }: { notes: Note[] }) {
  const say = useWording();
  return notes.map(({ id, date, text }, index) => (
    <View key={id} className="flex-row items-center gap-2">
      <Numeral label={`${index + 1}`} />
      <Text variant="caption" tone="muted" className="flex-1">
        <Text variant="caption" weight="bold">
          {text}
        </Text>
        {` · ${say.date(date)}`}
      </Text>
    </View>
  ));
}
