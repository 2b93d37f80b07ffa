import { plainText, withoutMedia } from '@govproc/core/markdown';
import { useState } from 'react';
import { View } from 'react-native';
import { AgencyText, Button } from '@/components/ui';
import { shorten } from '../describe';
import { useText } from '../text';
import { useDetailText } from './text';

const OPENING_LENGTH = 420;
const FOLDED_FROM = 640;

/** Ends with a whole line where it can, since a cut could leave a mark unclosed. */
function openingOf(text: string): string {
  const lines = text.slice(0, text.lastIndexOf('\n', OPENING_LENGTH) + 1);
  if (lines.length < OPENING_LENGTH / 3) return shorten(plainText(text), OPENING_LENGTH);
  return lines.replace(/(?:\n+(?:#.*|.*:))*\s*$/, '');
}

/** An agency's text. A long one starts folded. */
export function Prose({ text: published }: { text: string }) {
  const t = useDetailText();
  const catalogText = useText();
  const [unfolded, setUnfolded] = useState(false);
  const text = withoutMedia(published);
  const isLong = text.length > FOLDED_FROM;

  return (
    <View className="gap-2.5">
      <AgencyText text={isLong && !unfolded ? openingOf(text) : text} />
      {isLong && (
        <Button
          small
          variant="soft"
          aria-expanded={unfolded}
          icon={unfolded ? 'expand-less' : 'expand-more'}
          label={unfolded ? catalogText('showLess') : t('readMore')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </View>
  );
}
