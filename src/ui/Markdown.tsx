import type { MarkedToken, Token, Tokens } from 'marked';
import { Fragment, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { MarkdownText } from './MarkdownText';
import { Text } from './Text';

/** Renders Markdown as native text. HTML in `source` is shown as written. */
export function Markdown({ source }: { source: string }): ReactNode {
  const tokens = useMemo(() => parseMarkdown(source), [source]);
  return <Blocks tokens={tokens} className="gap-3" />;
}

function parseMarkdown(source: string): Token[] {
  // Loading marked compiles about 100 regular expressions, which an import would add to every launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { lexer }: typeof import('marked') = require('marked');
  return lexer(source);
}

function Blocks({ tokens, className }: { tokens: Token[]; className: string }): ReactNode {
  return (
    <View className={className}>
      {tokens.map((token, index) => (
        // Only lexer extensions produce other token types.
        <Block key={index} token={token as MarkedToken} />
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'heading':
      return (
        <MarkdownText
          tokens={token.tokens}
          appearance={{ variant: token.depth <= 2 ? 'subtitle' : 'body', weight: 'semibold' }}
          accessibilityRole="header"
          className="-mb-1 mt-2"
        />
      );
    case 'list':
      return <List list={token} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} className="gap-2 border-l-[3px] border-primary pl-3" />;
    case 'table':
      return <Table table={token} />;
    case 'hr':
      return <Divider />;
    default:
      return <MarkdownText tokens={[token]} />;
  }
}

function List({ list }: { list: Tokens.List }): ReactNode {
  function getItemMarker(item: Tokens.ListItem, index: number): string {
    if (item.checked) return '✓';
    return list.ordered ? `${Number(list.start) + index}.` : '•';
  }

  return (
    <View role="list" className="gap-2">
      {list.items.map((item, index) => (
        <View key={index} className="flex-row gap-1.5">
          <Text weight="semibold" tone="primary" tabular className="min-w-3.5">
            {getItemMarker(item, index)}
          </Text>
          <Blocks tokens={item.tokens} className="flex-1 gap-2" />
        </View>
      ))}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }): ReactNode {
  return (
    <View className="rounded-control border border-outline">
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          <View className="flex-row gap-3 px-3 py-2">
            {cells.map((cell, columnIndex) => (
              <MarkdownText
                key={columnIndex}
                tokens={cell.tokens}
                appearance={{ variant: 'label', weight: cell.header ? 'semibold' : 'regular' }}
                className="flex-1"
              />
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
