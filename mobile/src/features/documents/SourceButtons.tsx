import { Platform, View } from 'react-native';
import { Button } from '@/components/ui';
import type { FileRules, FileSource } from '@/services/files';
import { photoTypeFor } from '@/services/photos';
import { useText } from './text';

const ICONS = { camera: 'photo-camera', photos: 'photo-library', files: 'upload-file' } as const;

export function sourcesFor({ mimeTypes }: FileRules): FileSource[] {
  if (!photoTypeFor(mimeTypes)) return ['files'];
  // A browser's file chooser offers the photo library itself. iOS's Files does not.
  return Platform.OS === 'web' ? ['camera', 'files'] : ['camera', 'photos', 'files'];
}

interface Props {
  sources: FileSource[];
  busy?: boolean;
  onPick: (source: FileSource) => void;
}

/** A button for each place that a file can come from. */
export function SourceButtons({ sources, busy, onPick }: Props) {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map((source) => (
        <Button
          key={source}
          small
          variant="soft"
          className="grow"
          icon={ICONS[source]}
          label={t(source)}
          busy={busy}
          onPress={() => onPick(source)}
        />
      ))}
    </View>
  );
}
