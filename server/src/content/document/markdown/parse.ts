import { uuidv4 as generateId } from 'lib0/random';
import type { Token } from 'markdown-it';
import { sanitizeText } from '../../text.ts';
import type {
  Block,
  Inline,
  ListBlock,
  ListItemBlock,
  ParagraphBlock,
  TableCell,
} from '../block-types.ts';
import { groupAdjacent } from '../inlines.ts';
import { parseImageAddress, parseRangeAddress } from './addresses.ts';
import { getAltText, getAttribute, parseInlines } from './parse-inlines.ts';
import { tokenizer } from './tokenizer.ts';

/** Below markdown-it's own limit of 100, beyond which it drops content. */
const MAX_NESTING_DEPTH = 80;

export class MarkdownError extends Error {}

interface TokenNode {
  token: Token;
  children: TokenNode[];
}

/** Parses GitHub-flavoured Markdown into blocks with new ids. `agentIds` tells agents' mentions from members'. */
export function parseMarkdown(
  markdown: string,
  agentIds: string[] = [],
): Block[] {
  const tokens = tokenizer.parse(
    sanitizeText(markdown).replace(/^\uFEFF/, ''),
    {},
  );
  return parseMarkdownTokens(tokens, agentIds);
}

export function parseMarkdownTokens(
  tokens: Token[],
  agentIds: string[] = [],
): Block[] {
  return parseBlocks(buildTokenTree(tokens), agentIds);
}

function buildTokenTree(tokens: Token[]): TokenNode[] {
  const stack: TokenNode[][] = [[]];
  for (const token of tokens) {
    if (token.nesting === -1) {
      stack.pop();
      continue;
    }
    const node = { token, children: [] };
    stack[stack.length - 1].push(node);
    if (token.nesting === 1 && stack.push(node.children) > MAX_NESTING_DEPTH) {
      throw new MarkdownError(
        `lists and quotes are nested more than ${MAX_NESTING_DEPTH} elements deep`,
      );
    }
  }
  return stack[0];
}

function parseBlocks(nodes: TokenNode[], agentIds: string[]): Block[] {
  return nodes.flatMap((node): Block[] => {
    const { token, children } = node;
    switch (token.type) {
      case 'paragraph_open':
        return parseParagraph(getInlineTokens(node), agentIds);
      case 'heading_open': {
        const level = token.tag === 'h1' ? 1 : token.tag === 'h2' ? 2 : 3;
        return [
          {
            type: 'heading',
            id: generateId(),
            level,
            inlines: parseInlines(getInlineTokens(node), agentIds),
          },
        ];
      }
      case 'fence':
      case 'code_block': {
        const language = token.info.trim().split(/\s/)[0] || null;
        return [
          {
            type: 'codeBlock',
            id: generateId(),
            language,
            text: token.content.replace(/\n$/, ''),
          },
        ];
      }
      case 'blockquote_open':
        return [
          {
            type: 'blockquote',
            id: generateId(),
            children: parseBlocks(children, agentIds),
          },
        ];
      case 'bullet_list_open':
      case 'ordered_list_open':
        return parseList(node, agentIds);
      case 'table_open': {
        const rows = children
          .flatMap(section => section.children)
          .map(row => row.children.map(cell => parseCell(cell, agentIds)));
        return [{ type: 'table', id: generateId(), rows }];
      }
      case 'hr':
        return [{ type: 'horizontalRule', id: generateId() }];
      default:
        return [];
    }
  });
}

/** A link to a range that fills the paragraph is a live table, and an image splits its paragraph. */
function parseParagraph(tokens: Token[], agentIds: string[]): Block[] {
  const isSingleLink =
    tokens[0]?.type === 'link_open' &&
    tokens.findIndex(token => token.type === 'link_close') ===
      tokens.length - 1;
  const range =
    isSingleLink && parseRangeAddress(getAttribute(tokens[0], 'href'));
  if (range) {
    return [{ type: 'sheetRange', id: generateId(), ...range }];
  }
  if (!tokens.some(parseImage)) {
    return [createParagraph(parseInlines(tokens, agentIds))];
  }
  return groupAdjacent(tokens, token => Boolean(parseImage(token))).flatMap(
    group => {
      if (parseImage(group[0])) {
        return group.flatMap(token => parseImage(token) ?? []);
      }
      const inlines = parseInlines(group, agentIds);
      return inlines.some(
        inline => inline.type !== 'text' || inline.text.trim(),
      )
        ? [createParagraph(inlines)]
        : [];
    },
  );
}

function parseImage(token: Token): Block | undefined {
  const image =
    token.type === 'image'
      ? parseImageAddress(getAttribute(token, 'src'))
      : undefined;
  return (
    image && {
      type: 'image',
      id: generateId(),
      alt: getAltText(token),
      ...image,
    }
  );
}

/** A list that mixes tasks and plain items becomes one list for each run. */
function parseList(
  { token, children }: TokenNode,
  agentIds: string[],
): ListBlock[] {
  const items = children.map((item): ListItemBlock => {
    const checked = getAttribute(item.token, 'checked');
    return {
      type: checked ? 'taskItem' : 'listItem',
      id: generateId(),
      isChecked: checked === 'true',
      children: parseBlocks(item.children, agentIds),
    };
  });
  const plainType =
    token.type === 'ordered_list_open' ? 'orderedList' : 'bulletList';
  return groupAdjacent(items, item => item.type).map(group => {
    const type = group[0].type === 'taskItem' ? 'taskList' : plainType;
    const start =
      type === 'orderedList' ? Number(getAttribute(token, 'start') || 1) : 1;
    return { type, id: generateId(), start, children: group };
  });
}

function parseCell(cell: TokenNode, agentIds: string[]): TableCell {
  const paragraphs: Token[][] = [[]];
  for (const token of getInlineTokens(cell)) {
    if (token.type === 'p_open') {
      paragraphs.push([]);
    } else {
      paragraphs[paragraphs.length - 1].push(token);
    }
  }
  const style = getAttribute(cell.token, 'style');
  return {
    isHeader: cell.token.tag === 'th',
    align:
      (['left', 'center', 'right'] as const).find(align =>
        style.endsWith(align),
      ) ?? null,
    children: paragraphs.map(tokens =>
      createParagraph(parseInlines(tokens, agentIds)),
    ),
  };
}

function getInlineTokens(node: TokenNode): Token[] {
  return node.children[0].token.children ?? [];
}

function createParagraph(inlines: Inline[]): ParagraphBlock {
  return { type: 'paragraph', id: generateId(), inlines };
}
