import { randomUUID } from 'node:crypto';
import type { Block, Marks } from '../../../content/document/block-types.ts';
import { getBlockText } from '../../../content/document/blocks.ts';
import { getQuipId, isQuipUserId } from '../../quip/addresses.ts';
import { createParagraph } from '../parsed-content.ts';
import { BlockWriter, getMarks } from './block-writer.ts';
import {
  findElements,
  getAttribute,
  getRawText,
  getStyle,
  hasClass,
  type HtmlElement,
  type HtmlNode,
  isElement,
  listChildren,
} from './dom.ts';
import type { HtmlContext } from './html-context.ts';
import { appendList, isListElement } from './lists.ts';
import { convertLiveApp, isLiveApp } from './live-apps.ts';
import { formatScriptNumber, isScriptNumber } from './script-numbers.ts';
import { convertTable } from './tables.ts';

const IGNORED_TAGS = new Set(['head', 'script', 'style', 'template', 'title']);
const MEDIA_TAGS = new Set([
  'audio',
  'canvas',
  'embed',
  'iframe',
  'object',
  'svg',
  'video',
]);
const CONTAINER_TAGS = new Set(
  'address article aside center dd details div dl dt fieldset figcaption figure footer form header li main nav section summary'.split(
    ' ',
  ),
);
const TEXT_CONTAINER_TAGS = new Set(['p', 'blockquote', 'li', 'td', 'th']);

/** Converts the children of `element`, and records its ids as comment anchors. */
export function convertChildren(
  context: HtmlContext,
  element: HtmlElement,
  inheritedMarks: Marks,
  doesBreakEndParagraph = false,
): Block[] {
  const writer = new BlockWriter(doesBreakEndParagraph);
  const marks = getMarks(element, inheritedMarks);
  element.childNodes.forEach(child => writeNode(context, writer, child, marks));
  writer.endParagraph();
  if (!doesBreakEndParagraph) {
    recordAnchors(context, element, writer.blocks.at(0));
  }
  return writer.blocks;
}

function writeNode(
  context: HtmlContext,
  writer: BlockWriter,
  node: HtmlNode,
  marks: Marks,
): void {
  if (!isElement(node)) {
    writer.addText(getRawText(node), marks);
    return;
  }
  if (IGNORED_TAGS.has(node.tagName)) {
    return;
  }
  noteLosses(context.content.notes, node);
  const blocks = convertBlock(context, node, marks);
  if (blocks) {
    writer.addBlocks(blocks);
  } else if (node.tagName === 'br') {
    writer.addBreak();
  } else if (isListElement(node)) {
    writer.endParagraph();
    appendList(context, writer.blocks, node, marks);
  } else if (isPersonLink(node)) {
    writer.addText(getRawText(node).replace(/^@?/, '@'), marks);
  } else if (isScriptNumber(node)) {
    writer.addText(formatScriptNumber(node), marks);
  } else if (CONTAINER_TAGS.has(node.tagName)) {
    writer.endParagraph();
    node.childNodes.forEach(child => writeNode(context, writer, child, marks));
    writer.endParagraph();
  } else if (!MEDIA_TAGS.has(node.tagName)) {
    const childMarks = getMarks(node, marks);
    node.childNodes.forEach(child =>
      writeNode(context, writer, child, childMarks),
    );
  }
}

/** Undefined for an element that is not a block by itself. */
function convertBlock(
  context: HtmlContext,
  element: HtmlElement,
  marks: Marks,
): Block[] | undefined {
  const { tagName } = element;
  if (isLiveApp(element)) {
    return convertLiveApp(context, element);
  }
  if (/^h[1-6]$/.test(tagName)) {
    const level = tagName === 'h1' ? 1 : tagName === 'h2' ? 2 : 3;
    return convertChildren(context, element, marks).map(block =>
      block.type === 'paragraph' ? { ...block, type: 'heading', level } : block,
    );
  }
  // Quip's pull quote is a `q` with a section id.
  if (
    tagName === 'blockquote' ||
    (tagName === 'q' && getAttribute(element, 'id'))
  ) {
    return [
      {
        type: 'blockquote',
        id: randomUUID(),
        children: convertChildren(context, element, marks),
      },
    ];
  }
  switch (tagName) {
    case 'p': {
      const blocks = convertChildren(context, element, marks);
      return blocks.length > 0 ? blocks : [createParagraph()];
    }
    case 'pre':
      return [convertCode(context, element)];
    case 'hr':
      return [{ type: 'horizontalRule', id: randomUUID() }];
    case 'img':
      return convertImage(context, element);
    case 'table':
      return convertTable(context, element);
    case 'div':
      // The placeholder of an image that was never filled.
      return hasClass(element, 'empty') && !getRawText(element).trim()
        ? []
        : undefined;
    default:
      return undefined;
  }
}

function convertCode(context: HtmlContext, element: HtmlElement): Block {
  const [code = element] = listChildren(element, 'code');
  const language =
    /\blanguage-([\w+#-]+)/.exec(getAttribute(code, 'class') ?? '')?.[1] ??
    null;
  const text = getRawText(element).replaceAll('\u00A0', ' ').replace(/\n$/, '');
  const block: Block = { type: 'codeBlock', id: randomUUID(), language, text };
  recordAnchors(context, element, block);
  return block;
}

function convertImage(context: HtmlContext, element: HtmlElement): Block[] {
  const [width, height] = ['width', 'height'].map(
    name =>
      Number(/^\d{1,5}$/.exec(getAttribute(element, name) ?? '')?.[0]) || null,
  );
  const address = getAttribute(element, 'src')?.trim() ?? '';
  const block: Block = {
    type: 'image',
    id: randomUUID(),
    fileId: address,
    alt: getAttribute(element, 'alt') ?? '',
    width: height && width,
    height: width && height,
  };
  recordAnchors(context, element, block);
  return [block];
}

function isPersonLink(element: HtmlElement): boolean {
  return (
    element.tagName === 'a' &&
    isQuipUserId(getQuipId(getAttribute(element, 'href') ?? ''))
  );
}

function getAnnotationId(element: HtmlElement): string | undefined {
  return getAttribute(
    element,
    element.tagName === 'annotation' ? 'id' : 'annotationid',
  );
}

function recordAnchors(
  { content }: HtmlContext,
  element: HtmlElement,
  block: Block | undefined,
): void {
  if (!block) {
    return;
  }
  const sectionId = getAttribute(element, 'id');
  if (sectionId) {
    content.anchors.set(sectionId, {
      anchorBlockId: block.id,
      quote: getBlockText(block),
    });
  }
  for (const match of findElements(
    element,
    child =>
      TEXT_CONTAINER_TAGS.has(child.tagName) || Boolean(getAnnotationId(child)),
  )) {
    const annotationId = getAnnotationId(match);
    if (annotationId && !content.anchors.has(annotationId)) {
      content.anchors.set(annotationId, {
        anchorBlockId: block.id,
        quote: getRawText(match) || getBlockText(block),
      });
    }
  }
}

function noteLosses(notes: Set<string>, element: HtmlElement): void {
  if (MEDIA_TAGS.has(element.tagName)) {
    notes.add('Embedded video, audio, drawings or pages weren’t kept.');
  } else if (element.tagName === 'control' && element.childNodes.length === 0) {
    notes.add('A date or attachment was empty in Quip’s export.');
  } else if (getStyle(element, 'display') === 'flex') {
    notes.add('Columns were placed one below the other.');
  } else if (
    element.tagName === 'span' &&
    (getStyle(element, 'color') || getStyle(element, 'background-color'))
  ) {
    notes.add('Text colors weren’t kept.');
  }
}
