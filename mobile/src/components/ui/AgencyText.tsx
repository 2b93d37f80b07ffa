import { hasMarks, withoutMedia } from '@govproc/core/markdown';
import { View } from 'react-native';
import { Markdown } from './Markdown';
import { Text } from './Text';
import { useOutside } from './use-outside';

/** Agencies that type plain text end a paragraph with one line break, and type their bullets. */
const asMarkdown = (text: string) =>
  text.replace(/^ *• */gm, '- ').replace(/(?<=[.!?:]) *\n(?=[\p{Lu}¿¡])/gu, '\n\n');

/** An agency's text, with its headings, lists, emphasis and links. */
export function AgencyText({ text, id, quiet }: { text: string; id?: string; quiet?: boolean }) {
  const { open, notice } = useOutside();
  return (
    <View id={id} className="gap-2.5">
      <Markdown text={asMarkdown(withoutMedia(text))} onLink={open} quiet={quiet} />
      {notice}
    </View>
  );
}

/** Small print under a label. Most have no marks, and are drawn without the parser. */
export function Hint({ text, id }: { text: string | undefined; id?: string }) {
  if (!text) return null;
  if (hasMarks(text)) return <AgencyText quiet id={id} text={text} />;
  return (
    <Text id={id} variant="small" tone="muted">
      {text}
    </Text>
  );
}
