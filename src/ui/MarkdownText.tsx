import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { openLink } from '@/native/links';
import { Text, type TextProps } from './Text';

/** Any other link, such as `javascript:` or another app's scheme, is shown as plain text. */
const ALLOWED_LINK_PATTERN = /^(https?|mailto|tel):/i;

/** The props that a nested `Text` has to repeat. */
type Appearance = Pick<TextProps, 'variant' | 'weight' | 'tone'>;

type MarkdownTextProps = TextProps & { tokens: Token[]; appearance?: Appearance };

/** Renders inline Markdown tokens as one `Text`. */
export function MarkdownText({
  tokens,
  appearance = {},
  ...textProps
}: MarkdownTextProps): ReactNode {
  return (
    <Text {...appearance} {...textProps}>
      {tokens.map((token, index) => (
        <Span key={index} token={token as MarkedToken} appearance={appearance} />
      ))}
    </Text>
  );
}

function Span({ token, appearance }: { token: MarkedToken; appearance: Appearance }): ReactNode {
  if (token.type === 'br') return '\n';
  if (!('tokens' in token) || token.tokens === undefined) {
    return 'text' in token ? token.text : token.raw;
  }
  return <MarkdownText tokens={token.tokens} {...getSpanProps(token, appearance)} />;
}

function getSpanProps(
  token: MarkedToken,
  appearance: Appearance,
): Omit<MarkdownTextProps, 'tokens'> {
  switch (token.type) {
    case 'strong':
      return { appearance: { ...appearance, weight: 'semibold' } };
    case 'em':
      // The font has no italic face.
      return { appearance: { weight: 'medium', ...appearance } };
    case 'del':
      return { appearance, style: { textDecorationLine: 'line-through' } };
    case 'link':
      if (!ALLOWED_LINK_PATTERN.test(token.href)) return { appearance };
      return {
        appearance: { ...appearance, tone: 'primary' },
        accessibilityRole: 'link',
        onPress: () => openLink(token.href),
        style: { textDecorationLine: 'underline' },
      };
    default:
      return { appearance };
  }
}
