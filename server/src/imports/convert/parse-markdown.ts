import { randomUUID } from 'node:crypto';
import type { Token } from 'markdown-it';
import { flattenBlocks } from '../../content/document/blocks.ts';
import {
  formatImageAddress,
  parseRangeAddress,
} from '../../content/document/markdown/addresses.ts';
import { getAttribute } from '../../content/document/markdown/parse-inlines.ts';
import { parseMarkdownTokens } from '../../content/document/markdown/parse.ts';
import { tokenizer } from '../../content/document/markdown/tokenizer.ts';
import { isAllowedLink } from '../../content/links.ts';
import {
  createParsedContent,
  type ParsedContent,
  type ParsedMessage,
} from './parsed-content.ts';

const FRONT_MATTER =
  /^---[ \t]*\n([\w-]+:.*\n(?:.*\n){0,200}?)---[ \t]*(?:\n|$)/;
/** What Quip's Markdown export writes instead of an image. */
const QUIP_IMAGE_PLACEHOLDER = /\[Image: [^\]\n]{1,500}\]/;
/** Fenced code, which stays, or the start of a footnote's definition. */
const CODE_OR_FOOTNOTE =
  /^(```|~~~)[^]*?(?:^\1|$(?![^]))|^\[(?=\^[^\]\n]{1,100}\]:)/gm;
/** quip-exporter: `**Name** · 2026-01-31 09:20:00 UTC`, then the text as a quote. */
const COMMENT =
  /^\*\*(.*?)\*\* · (\d{4}-\d\d-\d\d \d\d:\d\d:\d\d) UTC.*\n+((?:>.*(?:\n|$))*)/gm;

export function parseMarkdownFile(markdown: string): ParsedContent {
  const content = createParsedContent('doc');
  const [frontMatter = '', fields = ''] = FRONT_MATTER.exec(markdown) ?? [];
  content.title = /^title: *(["']?)(.+?)\1 *$/m.exec(fields)?.[2];
  if (/^(?!title:)[\w-]+:/m.test(fields)) {
    content.notes.add('Front matter other than the title wasn’t kept.');
  }
  if (QUIP_IMAGE_PLACEHOLDER.test(markdown)) {
    content.notes.add(
      'Quip’s Markdown export has only the names of images. Connect the account to import the images.',
    );
  }
  const tokens = tokenizer.parse(
    escapeFootnotes(markdown.slice(frontMatter.length)),
    {},
  );
  const addresses = substituteAddresses(tokens, content.notes);
  content.blocks = parseMarkdownTokens(tokens);
  for (const block of flattenBlocks(content.blocks)) {
    if (block.type === 'image') {
      block.fileId = addresses.get(block.fileId) ?? '';
    }
    for (const inline of 'inlines' in block ? block.inlines : []) {
      if (inline.type === 'text' && inline.marks.href) {
        inline.marks.href =
          addresses.get(inline.marks.href) ?? inline.marks.href;
      }
    }
  }
  return content;
}

export function parseMarkdownComments(markdown: string): ParsedMessage[] {
  return [...markdown.matchAll(COMMENT)].map(([, authorName, time, quote]) => ({
    authorName,
    text: quote.replace(/^> ?/gm, ''),
    createdAt: new Date(`${time.replace(' ', 'T')}Z`),
    anchorIds: [],
  }));
}

/** CommonMark would take a footnote of one word for a link's address, and drop it. */
function escapeFootnotes(markdown: string): string {
  return markdown.replace(CODE_OR_FOOTNOTE, match =>
    match === '[' ? '\\[' : match,
  );
}

/** The block parser drops relative addresses, so each gets a placeholder. Returns the addresses by placeholder. */
function substituteAddresses(
  tokens: Token[],
  notes: Set<string>,
): Map<string, string> {
  const addresses = new Map<string, string>();
  tokens.forEach((parent, index) => {
    for (const token of parent.children ?? []) {
      const href = getAttribute(token, 'href');
      if (
        token.type === 'image' &&
        tokens[index - 1].type !== 'paragraph_open'
      ) {
        notes.add('Images in headings and tables weren’t kept.');
      } else if (token.type === 'image') {
        const fileId = randomUUID();
        addresses.set(fileId, getAttribute(token, 'src'));
        token.attrSet(
          'src',
          formatImageAddress({ fileId, width: null, height: null }),
        );
      } else if (href && !isAllowedLink(href) && !parseRangeAddress(href)) {
        const placeholder = `https://${randomUUID()}.invalid`;
        addresses.set(placeholder, href);
        token.attrSet('href', placeholder);
      }
    }
  });
  return addresses;
}
