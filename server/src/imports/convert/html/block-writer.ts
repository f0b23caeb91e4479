import { randomUUID } from 'node:crypto';
import {
  type Block,
  type Inline,
  type Marks,
  STYLE_MARKS,
} from '../../../content/document/block-types.ts';
import { appendInline } from '../../../content/document/inlines.ts';
import { getAttribute, getStyle, hasClass, type HtmlElement } from './dom.ts';

const TAGS_BY_MARK = {
  bold: ['b', 'strong'],
  italic: ['i', 'em'],
  underline: ['u', 'ins'],
  strike: ['s', 'del', 'strike'],
  code: ['code', 'kbd', 'tt'],
};

/** Collects blocks, and the inline content between them as paragraphs, with HTML's whitespace rules. */
export class BlockWriter {
  readonly blocks: Block[] = [];
  private inlines: Inline[] = [];

  /** With `doesBreakEndParagraph`, as between blocks in Quip's menu export, a `br` is not a line break. */
  constructor(readonly doesBreakEndParagraph: boolean) {}

  addText(source: string, marks: Marks): void {
    const text = source.replaceAll('\u200B', '').replace(/[ \t\r\n\f]+/g, ' ');
    const previous = this.inlines.at(-1);
    const isAfterText =
      previous?.type === 'text' && !previous.text.endsWith(' ');
    appendInline(this.inlines, {
      type: 'text',
      text: isAfterText ? text : text.replace(/^ /, ''),
      marks,
    });
  }

  addBreak(): void {
    this.trimEnd();
    if (this.doesBreakEndParagraph) {
      this.pushParagraph();
    } else {
      this.inlines.push({ type: 'hardBreak' });
    }
  }

  addBlocks(blocks: Block[]): void {
    this.endParagraph();
    blocks.forEach(block => this.blocks.push(block));
  }

  /** The last `br` of a block is not content. */
  endParagraph(): void {
    this.trimEnd();
    if (this.inlines.at(-1)?.type === 'hardBreak') {
      this.inlines.pop();
    }
    if (this.inlines.length > 0) {
      this.pushParagraph();
    }
  }

  private pushParagraph(): void {
    this.blocks.push({
      type: 'paragraph',
      id: randomUUID(),
      inlines: this.inlines,
    });
    this.inlines = [];
  }

  private trimEnd(): void {
    const last = this.inlines.at(-1);
    if (last?.type === 'text') {
      this.inlines.pop();
      appendInline(this.inlines, {
        ...last,
        text: last.text.replace(/ $/, ''),
      });
    }
  }
}

/** `inheritedMarks` with those that `element` sets by its tag, class or style. */
export function getMarks(element: HtmlElement, inheritedMarks: Marks): Marks {
  const weight = getStyle(element, 'font-weight');
  const decoration = getStyle(element, 'text-decoration');
  const isSetByStyle = {
    bold: /^(bold|[6-9]00)/.test(weight) || hasClass(element, 'bold'),
    italic:
      getStyle(element, 'font-style') === 'italic' ||
      hasClass(element, 'italic'),
    underline:
      decoration.includes('underline') || hasClass(element, 'underline'),
    strike:
      decoration.includes('line-through') || hasClass(element, 'strikethrough'),
    code: false,
  };
  const marks = { ...inheritedMarks };
  for (const name of STYLE_MARKS) {
    if (isSetByStyle[name] || TAGS_BY_MARK[name].includes(element.tagName)) {
      marks[name] = true;
    }
  }
  if (weight === 'normal' || weight === '400') {
    delete marks.bold;
  }
  const href =
    element.tagName === 'a' ? getAttribute(element, 'href')?.trim() : undefined;
  return href ? { ...marks, href } : marks;
}
