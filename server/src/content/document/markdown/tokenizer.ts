import MarkdownIt, { type StateCore, type StateInline } from 'markdown-it';

const TAG =
  /<(?:([@#])([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})|(\/?)(strong|em|s|u|code|p|br) ?\/?)>/iy;
const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

/** Reads mentions and the few HTML tags that the serializer writes. Any other markup stays text. */
function tokenizeTag(state: StateInline, isSilent: boolean): boolean {
  TAG.lastIndex = state.pos;
  const match = TAG.exec(state.src);
  if (!match || TAG.lastIndex > state.posMax) {
    return false;
  }
  const [source, sigil, targetId, slash, tagName] = match;
  if (!isSilent) {
    const type = sigil
      ? 'mention'
      : `${tagName.toLowerCase()}_${slash ? 'close' : 'open'}`;
    Object.assign(state.push(type, '', 0), {
      markup: sigil,
      content: targetId?.toLowerCase() ?? '',
    });
  }
  state.pos += source.length;
  return true;
}

/** Moves a leading `[ ]` or `[x]` from a list item's text to the item's `checked` attribute. */
function markTaskItems({ tokens }: StateCore): void {
  for (const [index, token] of tokens.entries()) {
    if (
      token.type === 'list_item_open' &&
      tokens[index + 1].type === 'paragraph_open'
    ) {
      const inline = tokens[index + 2];
      const match = TASK_MARKER.exec(inline.content);
      if (match) {
        token.attrSet('checked', String(match[1] !== ' '));
        inline.content = inline.content.slice(match[0].length);
      }
    }
  }
}

export const tokenizer = new MarkdownIt();
tokenizer.inline.ruler.before('autolink', 'tag', tokenizeTag);
tokenizer.core.ruler.after('block', 'task_items', markTaskItems);
// Addresses are kept as written, and checked when a mark is made from one.
tokenizer.normalizeLink = address => address;
tokenizer.validateLink = () => true;
