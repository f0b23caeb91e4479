import type { Token } from 'markdown-it';
import { isAllowedLink } from '../../links.ts';
import type { Inline, Marks } from '../block-types.ts';
import { appendInline, createMarks } from '../inlines.ts';

const MARK_BY_TAG: Record<string, Exclude<keyof Marks, 'href'> | undefined> = {
  strong: 'bold',
  em: 'italic',
  s: 'strike',
  u: 'underline',
  code: 'code',
};

export function parseInlines(
  tokens: Token[],
  agentIds: string[] = [],
): Inline[] {
  const inlines: Inline[] = [];
  const depths = { bold: 0, italic: 0, strike: 0, underline: 0, code: 0 };
  let href: string | undefined;
  const appendText = (text: string, link = href) =>
    appendInline(inlines, {
      type: 'text',
      text,
      marks: createMarks(name => depths[name] > 0, link),
    });

  for (const token of tokens) {
    switch (token.type) {
      case 'text':
        appendText(token.content);
        break;
      case 'softbreak':
        appendText(' ');
        break;
      case 'hardbreak':
      case 'br_open':
        inlines.push({ type: 'hardBreak' });
        break;
      case 'code_inline':
        appendInline(inlines, {
          type: 'text',
          text: token.content,
          marks: { code: true },
        });
        break;
      case 'mention': {
        const participantKind = agentIds.includes(token.content)
          ? 'agent'
          : 'member';
        inlines.push({
          type: 'mention',
          kind: token.markup === '#' ? 'item' : participantKind,
          targetId: token.content,
        });
        break;
      }
      case 'link_open':
        href = getAttribute(token, 'href');
        break;
      case 'link_close':
        href = undefined;
        break;
      case 'image': {
        // A document loads nothing from another host, so such an image becomes a link.
        const source = getAttribute(token, 'src');
        appendText(
          getAltText(token) || source,
          href ?? (isAllowedLink(source) ? source : undefined),
        );
        break;
      }
      default: {
        const [tagName, edge] = token.type.split('_');
        const name = MARK_BY_TAG[tagName];
        if (name) {
          depths[name] = Math.max(0, depths[name] + (edge === 'open' ? 1 : -1));
        }
      }
    }
  }
  return inlines;
}

export function getAttribute(token: Token, name: string): string {
  return String(token.attrGet(name) ?? '');
}

export function getAltText(image: Token): string {
  return (image.children ?? []).map(child => child.content).join('');
}
