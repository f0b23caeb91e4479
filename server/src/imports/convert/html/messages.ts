import { defaultTreeAdapter } from 'parse5';
import type { ParsedMessage } from '../parsed-content.ts';
import {
  findElements,
  getAttribute,
  getRawText,
  hasClass,
  type HtmlElement,
  type HtmlNode,
  isElement,
  listChildren,
} from './dom.ts';

/** quip-export: `Name, 8 May 2020, 09:20`, in the exporter's time zone, which it does not name. */
const BYLINE = /^(.*?), (\d{1,2} \p{L}+ \d{4}),? (\d{1,2}:\d\d)/u;

/** Removes from `body` the messages that quip-export and baqup write. One that cannot be read stays as text. */
export function extractMessages(
  body: HtmlElement,
  notes: Set<string>,
): ParsedMessage[] {
  const containers = findElements(
    body,
    element =>
      hasClass(element, 'messagesBlock') ||
      getAttribute(element, 'id') === 'messages',
  );
  return containers
    .flatMap(container =>
      findElements(container, element => hasClass(element, 'message')),
    )
    .flatMap(element => {
      const message =
        readQuipExportMessage(element) ?? readBaqupMessage(element);
      if (!message || Number.isNaN(message.createdAt.getTime())) {
        return [];
      }
      if (findElements(element, child => child.tagName === 'img').length > 0) {
        notes.add('Images in messages weren’t kept.');
      }
      defaultTreeAdapter.detachNode(element);
      return message;
    });
}

function readQuipExportMessage(
  element: HtmlElement,
): ParsedMessage | undefined {
  const [byline] = findElements(element, child =>
    hasClass(child, 'message--user'),
  );
  const match = byline && BYLINE.exec(getRawText(byline).trim());
  return match
    ? {
        authorName: match[1],
        text: getMessageText(element, [byline]),
        createdAt: new Date(`${match[2]} ${match[3]} UTC`),
        anchorIds: [],
      }
    : undefined;
}

/** `<b>author</b>: text <i>UTC time</i>` */
function readBaqupMessage(element: HtmlElement): ParsedMessage | undefined {
  const author = listChildren(element, 'b').at(0);
  const time = listChildren(element, 'i').at(-1);
  return (
    author &&
    time && {
      authorName: getRawText(author),
      text: getMessageText(element, [author, time]).replace(/^\s*:/, ''),
      createdAt: new Date(
        getRawText(time)
          .trim()
          .replace(/(Z|\+00:00)?$/, 'Z'),
      ),
      anchorIds: [],
    }
  );
}

function getMessageText(node: HtmlNode, excludedElements: HtmlNode[]): string {
  if (!isElement(node) || node.tagName === 'br') {
    return getRawText(node);
  }
  const text = excludedElements.includes(node)
    ? ''
    : node.childNodes
        .map(child => getMessageText(child, excludedElements))
        .join('');
  const href = getAttribute(node, 'href') ?? '';
  return /^https?:/.test(href) && !text.includes(href)
    ? `${text} (${href})`
    : text;
}
