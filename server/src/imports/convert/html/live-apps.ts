import type { Block } from '../../../content/document/block-types.ts';
import { createParagraph } from '../parsed-content.ts';
import { getAttribute, getRawText, type HtmlElement } from './dom.ts';
import type { HtmlContext } from './html-context.ts';

const TEXT_KEYS = ['content', 'headerContent', 'name', 'title', 'text'];

export function isLiveApp(element: HtmlElement): boolean {
  return (
    getAttribute(element, 'data-live-app-id') !== undefined ||
    getAttribute(element, 'data-section-style') === '19'
  );
}

/** The app's own rendering, then the texts that only its payload holds. */
export function convertLiveApp(
  context: HtmlContext,
  element: HtmlElement,
): Block[] {
  const name =
    getAttribute(element, 'alt') ?? getAttribute(element, 'data-live-app-type');
  const renderedText = getRawText(element);
  const payloadTexts = listPayloadTexts(
    getAttribute(element, 'data-live-app-payload'),
  ).filter(text => !renderedText.includes(text));
  const hasText = renderedText.trim() !== '' || payloadTexts.length > 0;
  context.content.notes.add(
    `${name ? `The live app “${name}”` : 'A live app'} ${hasText ? 'was kept as plain text' : 'had no content in the export'}.`,
  );
  return [
    ...context.convertContent(element, {}),
    ...payloadTexts.map(text => createParagraph(text)),
  ];
}

function listPayloadTexts(payload = '{}'): string[] {
  const texts: string[] = [];
  try {
    JSON.parse(payload, (key, value: unknown) => {
      if (
        TEXT_KEYS.includes(key) &&
        typeof value === 'string' &&
        value.trim()
      ) {
        texts.push(value.trim());
      }
      return value;
    });
    return texts;
  } catch {
    return [payload];
  }
}
