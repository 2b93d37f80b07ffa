import { Text as Span, View } from 'react-native';
import type { RenderRules } from 'react-native-markdown-display';
import { useGradual } from '@/components/layout';
import { headingRules, Markdown, Text } from '@/components/ui';

/** A report's headings divide it, and its emphasis is an aside. */
const RULES: RenderRules = {
  ...headingRules(({ key }, children) => (
    <View key={key} className="mt-2 border-t border-line pt-3">
      {children}
    </View>
  )),
  textgroup: ({ key }, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Text
        key={key}
        variant="heading"
        tone={parent.type === 'heading1' ? 'muted' : 'brand'}
        level={2}
      >
        {children}
      </Text>
    ) : (
      <Text key={key} selectable>
        {children}
      </Text>
    ),
  em: ({ key }, children) => (
    <Span key={key} className="text-muted">
      {children}
    </Span>
  ),
};

const BEFORE_HEADING = /\n(?=#{1,6} )/;
const FIRST_SECTIONS = 3;

export function Prose({ text }: { text: string }) {
  const sections = useGradual(text.split(BEFORE_HEADING), FIRST_SECTIONS);
  return (
    <View className="gap-2">
      {sections.map((section, index) => (
        <Markdown key={index} text={section} rules={RULES} />
      ))}
    </View>
  );
}
