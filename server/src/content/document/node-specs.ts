import { uuidv4 as generateId } from 'lib0/random';
import * as Y from 'yjs';
import type { Block, Inline, Marks, TextInline } from './block-types.ts';
import { groupAdjacent } from './inlines.ts';

type AttributeValue = string | number | boolean;
type BlockElement = Y.XmlElement<Record<string, AttributeValue>>;

/** A block in the shape that Tiptap stores: an element, or neighbouring runs as one Y.XmlText. */
export type NodeSpec = ElementSpec | TextInline[];

export interface ElementSpec {
  name: string;
  attributes: Record<string, AttributeValue | null>;
  children: NodeSpec[];
}

/** The result satisfies the schema; an open editor deletes an element that does not. */
export function convertBlockToSpec(block: Block): ElementSpec {
  const createSpec = (
    attributes: ElementSpec['attributes'],
    children: NodeSpec[] = [],
  ) => ({
    name: block.type,
    attributes: { id: block.id, ...attributes },
    children,
  });
  switch (block.type) {
    case 'paragraph':
      return createSpec({}, convertInlines(block.inlines));
    case 'heading':
      return createSpec({ level: block.level }, convertInlines(block.inlines));
    case 'codeBlock':
      return createSpec(
        { language: block.language },
        block.text ? [[{ type: 'text', text: block.text, marks: {} }]] : [],
      );
    case 'blockquote':
      return createSpec(
        {},
        convertChildren(block.children, block.children.length === 0),
      );
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return createSpec(
        block.type === 'orderedList' ? { start: block.start } : {},
        block.children.map(convertBlockToSpec),
      );
    case 'listItem':
    case 'taskItem':
      return createSpec(
        block.type === 'taskItem' ? { checked: block.isChecked } : {},
        convertChildren(
          block.children,
          block.children[0]?.type !== 'paragraph',
        ),
      );
    case 'table':
      return createSpec(
        {},
        block.rows.map(row => ({
          name: 'tableRow',
          attributes: {},
          children: row.map(({ isHeader, align, children }) => ({
            name: isHeader ? 'tableHeader' : 'tableCell',
            attributes: { colspan: 1, rowspan: 1, align },
            children: convertChildren(children, children.length === 0),
          })),
        })),
      );
    default: {
      const { type: _type, ...attributes } = block;
      return createSpec(attributes);
    }
  }
}

export function createNode(spec: NodeSpec): Y.XmlElement | Y.XmlText {
  if (Array.isArray(spec)) {
    const text = new Y.XmlText();
    text.applyDelta(
      spec.map(run => ({
        insert: run.text,
        attributes: convertMarks(run.marks),
      })),
    );
    return text;
  }
  const element = new Y.XmlElement(spec.name);
  for (const [name, value] of Object.entries(spec.attributes)) {
    setAttribute(element, name, value);
  }
  element.insert(0, spec.children.map(createNode));
  return element;
}

export function setAttribute(
  element: BlockElement,
  name: string,
  value: AttributeValue | null,
): void {
  if (value !== null) {
    element.setAttribute(name, value);
  }
}

/** Y.Text formatting attributes; null removes a mark. */
export function convertMarks({
  bold,
  italic,
  underline,
  strike,
  code,
  href,
}: Marks): Record<string, object | null> {
  const toAttribute = (isSet?: true) => (isSet ? {} : null);
  return {
    bold: toAttribute(bold),
    italic: toAttribute(italic),
    underline: toAttribute(underline),
    strike: toAttribute(strike),
    code: toAttribute(code),
    link: href ? { href } : null,
  };
}

function convertChildren(
  children: Block[],
  needsParagraph: boolean,
): ElementSpec[] {
  const requiredParagraphs: Block[] = needsParagraph
    ? [{ type: 'paragraph', id: generateId(), inlines: [] }]
    : [];
  return [...requiredParagraphs, ...children].map(convertBlockToSpec);
}

function convertInlines(inlines: Inline[]): NodeSpec[] {
  return groupAdjacent(inlines, inline => inline.type === 'text').flatMap(
    (group): NodeSpec[] =>
      group[0].type === 'text'
        ? [group.filter(inline => inline.type === 'text')]
        : group
            .filter(inline => inline.type !== 'text')
            .map(({ type, ...attributes }) => ({
              name: type,
              attributes,
              children: [],
            })),
  );
}
