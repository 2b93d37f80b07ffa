import type { Strip } from '@govproc/core/extraction';
import { View } from 'react-native';
import { Picture } from '@/components/ui';
import { useText } from './text';

/** Strips are drawn at about twice the size that reads well. */
const SHOWN_SIZE = 0.6;

/** The piece of the report that a value was read from. */
export function PageStrip({ strip: { uri, width, height }, name }: { strip: Strip; name: string }) {
  const t = useText();
  return (
    <View className="rounded-lg bg-inset p-1">
      <Picture
        source={{ uri }}
        alt={t('asPrinted', { name })}
        style={{
          width: '100%',
          maxWidth: width * SHOWN_SIZE,
          aspectRatio: width / height,
          borderRadius: 5,
        }}
      />
    </View>
  );
}
