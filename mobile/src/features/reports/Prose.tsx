import { Fragment } from 'react';
import { Text as Span, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { useGradual } from '@/components/layout';
import { Divider, Text } from '@/components/ui';

// Only these marks are read. A link, an image or HTML stays plain text, so nothing is ever fetched.
const PARSER = MarkdownIt('zero').enable([
  'heading',
  'list',
  'hr',
  'emphasis',
  'escape',
  'newline',
]);

const block: RenderFunction = ({ key }, children) => <View key={key}>{children}</View>;

const heading: RenderFunction = ({ key }, children) => (
  <View key={key} className="mt-2 border-t border-line pt-3">
    {children}
  </View>
);

const list: RenderFunction = ({ key }, children) => (
  <View key={key} role="list" className="gap-2">
    {children}
  </View>
);

const lineBreak: RenderFunction = ({ key }) => <Fragment key={key}>{'\n'}</Fragment>;

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  body: ({ key }, children) => (
    <View key={key} className="gap-2">
      {children}
    </View>
  ),
  paragraph: block,
  bullet_list: list,
  ordered_list: list,
  list_item: ({ key }, children) => (
    <View key={key} role="listitem" className="flex-row gap-2">
      <Text aria-hidden tone="brand">
        •
      </Text>
      <View className="flex-1 gap-1">{children}</View>
    </View>
  ),
  hr: ({ key }) => (
    <View key={key} className="py-2">
      <Divider />
    </View>
  ),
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
  strong: ({ key }, children) => (
    <Span key={key} className="font-bold">
      {children}
    </Span>
  ),
  // The app's typeface has no italic.
  em: ({ key }, children) => (
    <Span key={key} className="text-muted">
      {children}
    </Span>
  ),
  text: ({ key, content }) => <Fragment key={key}>{content}</Fragment>,
  softbreak: lineBreak,
  hardbreak: lineBreak,
};

const BEFORE_HEADING = /\n(?=#{1,6} )/;
const FIRST_SECTIONS = 3;

export function Prose({ text }: { text: string }) {
  const sections = useGradual(text.split(BEFORE_HEADING), FIRST_SECTIONS);
  return (
    <View className="gap-2">
      {sections.map((section, index) => (
        <Markdown key={index} markdownit={PARSER} rules={RULES}>
          {section}
        </Markdown>
      ))}
    </View>
  );
}
