import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

interface TextSpan {
  text: string;
  isBold: boolean;
}

/** A paragraph or list item of a reply. It holds plain text only, so nothing in it can run or be opened. */
export interface ReplyBlock {
  /** The number or bullet before the text; null for a paragraph. */
  marker: number | 'bullet' | null;
  indentLevel: number;
  spans: TextSpan[];
}

function extractSpans(tokens: Token[], isBold: boolean): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'br') return [{ text: '\n', isBold }];
    if ('tokens' in token && token.tokens) {
      return extractSpans(token.tokens, isBold || token.type === 'strong' || token.type === 'heading');
    }
    return 'text' in token ? [{ text: token.text, isBold }] : [];
  });
}

function extractListBlocks({ items, ordered, start }: Tokens.List, indentLevel: number): ReplyBlock[] {
  return items.flatMap((item, index) => {
    const [firstBlock, ...nestedBlocks] = extractBlocks(item.tokens, indentLevel + 1);
    const marker = ordered ? Number(start) + index : 'bullet';
    return [{ marker, indentLevel, spans: firstBlock?.spans ?? [] }, ...nestedBlocks];
  });
}

/** A table does not fit a phone, so each row becomes a list item. */
function extractTableBlocks({ header, rows }: Tokens.Table, indentLevel: number): ReplyBlock[] {
  return [header, ...rows].map((cells) => ({
    marker: 'bullet',
    indentLevel,
    spans: cells
      .flatMap((cell) => [{ text: ' · ', isBold: false }, ...extractSpans(cell.tokens, cell.header)])
      .slice(1),
  }));
}

function extractBlocks(tokens: Token[], indentLevel: number): ReplyBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'list') return extractListBlocks(token, indentLevel);
    if (token.type === 'table') return extractTableBlocks(token, indentLevel);
    if (token.type === 'blockquote') return extractBlocks(token.tokens, indentLevel);

    const spans = extractSpans([token], false);
    return spans.length === 0 ? [] : [{ marker: null, indentLevel, spans }];
  });
}

export function parseReplyBlocks(markdown: string): ReplyBlock[] {
  return extractBlocks(Lexer.lex(markdown), 0);
}

/** Closes bold text that a partial reply leaves open, which would otherwise show its asterisks. */
export function closeOpenBold(partialMarkdown: string): string {
  const text = partialMarkdown.replace(/\*{1,3}$/, '').trimEnd();
  const isBoldOpen = text.split('**').length % 2 === 0;
  return isBoldOpen ? `${text}**` : text;
}

function formatMarker(marker: ReplyBlock['marker']): string {
  if (marker === null) return '';
  return marker === 'bullet' ? '• ' : `${marker}. `;
}

export function formatReplyAsPlainText(markdown: string): string {
  const lines = parseReplyBlocks(markdown).map(
    ({ marker, indentLevel, spans }) =>
      '  '.repeat(indentLevel) + formatMarker(marker) + spans.map((span) => span.text).join(''),
  );
  return lines.join('\n');
}
