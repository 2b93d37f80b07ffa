import { opensOutside } from '@govproc/core/markdown';
import { remembered } from '@govproc/core/remembered';
import { createContext, Fragment, use, type ReactNode } from 'react';
import { Text as Span, View } from 'react-native';
import Renderer, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { Divider } from './Card';
import { Text, type Props as TextProps } from './Text';

// Only these marks are read. An image or HTML stays plain text, so nothing is ever fetched.
const MARKS = ['heading', 'list', 'hr', 'emphasis', 'escape', 'newline', 'blockquote', 'table'];

function parserFor(links: boolean) {
  const parser = MarkdownIt('zero', { linkify: links }).enable(MARKS);
  if (links) parser.enable(['link', 'autolink', 'linkify']).linkify.set({ fuzzyLink: false });
  return parser;
}
const parserOf = remembered(2, parserFor, String);

const OpenLink = createContext<((address: string) => void) | undefined>(undefined);

const Quiet = createContext(false);

function Words(props: TextProps) {
  return use(Quiet) ? <Text variant="small" tone="muted" {...props} /> : <Text {...props} />;
}

/** A link to another page of the agency's own site has no address that we could open. */
function Link({ address, children }: { address: string; children: ReactNode }) {
  const open = use(OpenLink);
  if (!opensOutside(address)) return children;
  return (
    <Span role="link" className="text-brand underline" onPress={() => open?.(address)}>
      {children}
    </Span>
  );
}

const box = (className?: string, role?: 'list'): RenderFunction =>
  function draw({ key }, children) {
    return (
      <View key={key} role={role} className={className}>
        {children}
      </View>
    );
  };
const span = (className: string): RenderFunction =>
  function draw({ key }, children) {
    return (
      <Span key={key} className={className}>
        {children}
      </Span>
    );
  };
const lineBreak: RenderFunction = ({ key }) => <Fragment key={key}>{'\n'}</Fragment>;

export const headingRules = (rule: RenderFunction): RenderRules =>
  Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, rule]));

const RULES: RenderRules = {
  ...headingRules(box('pt-1.5')),
  body: box('gap-2.5'),
  paragraph: box(),
  blockquote: box('gap-2 border-l-4 border-line pl-3'),
  bullet_list: box('gap-2', 'list'),
  ordered_list: box('gap-2', 'list'),
  list_item: ({ key, index }, children, [list]) => (
    <View key={key} role="listitem" className="flex-row gap-2">
      <Words weight="bold" tone="brand" aria-hidden={list?.type !== 'ordered_list'}>
        {list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•'}
      </Words>
      <View className="flex-1 gap-1">{children}</View>
    </View>
  ),
  table: box('border-t border-line'),
  thead: box('bg-inset'),
  tbody: box(),
  tr: box('flex-row flex-wrap gap-x-3 border-b border-line p-2'),
  th: box('min-w-24 flex-1'),
  td: box('min-w-24 flex-1'),
  hr: ({ key }) => (
    <View key={key} className="py-2">
      <Divider />
    </View>
  ),
  textgroup: ({ key }, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Words key={key} weight="bold" tone="brand" level={3}>
        {children}
      </Words>
    ) : (
      <Words key={key} selectable>
        {children}
      </Words>
    ),
  strong: span('font-bold'),
  // The app's typeface has no italic.
  em: span('font-semibold'),
  link: ({ key, attributes }, children) => (
    <Link key={key} address={attributes.href}>
      {children}
    </Link>
  ),
  text: ({ key, content }) => <Fragment key={key}>{content}</Fragment>,
  softbreak: lineBreak,
  hardbreak: lineBreak,
};

interface Props {
  text: string;
  /** Without it, links stay plain text. */
  onLink?: (address: string) => void;
  /** Small and muted, as for a hint. */
  quiet?: boolean;
  /** Replace the usual ways to draw each mark. */
  rules?: RenderRules;
}

export function Markdown({ text, onLink, quiet = false, rules }: Props) {
  const parser = parserOf(!!onLink);
  return (
    <OpenLink value={onLink}>
      <Quiet value={quiet}>
        <Renderer markdownit={parser} rules={{ ...RULES, ...rules }}>
          {text}
        </Renderer>
      </Quiet>
    </OpenLink>
  );
}
