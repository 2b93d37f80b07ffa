import { useState } from 'react';
import { Text as Span, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { shorten } from '../describe';
import { useText } from '../text';
import { useOutside } from './OutsideLink';
import { useDetailText } from './text';

const OPENING_LENGTH = 420;
const FOLDED_FROM = 640;
const WEB_ADDRESS = /(https?:\/\/[^\s<>"…]*[^\s<>"….,;:!?)\]])/;

/** An agency's text as paragraphs, with its web addresses as links. A long one starts folded. */
export function Prose({ text }: { text: string }) {
  const t = useDetailText();
  const catalogText = useText();
  const { open, notice } = useOutside();
  const [unfolded, setUnfolded] = useState(false);
  const isLong = text.length > FOLDED_FROM;
  const shown = isLong && !unfolded ? shorten(text, OPENING_LENGTH) : text;
  const paragraphs = shown.split('\n').filter((paragraph) => paragraph.trim() !== '');

  const withLinks = (paragraph: string) =>
    paragraph.split(WEB_ADDRESS).map((piece, index) =>
      index % 2 === 0 ? (
        piece
      ) : (
        <Span key={index} role="link" className="text-brand underline" onPress={() => open(piece)}>
          {piece}
        </Span>
      ),
    );

  return (
    <View className="gap-2.5">
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {withLinks(paragraph.trim())}
        </Text>
      ))}
      {notice}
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
