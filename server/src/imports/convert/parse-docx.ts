import mammoth from 'mammoth';
import { parseHtml } from './html/parse-html.ts';
import { listPackageParts, listPartNotes } from './office-package.ts';
import type { ParsedContent } from './parsed-content.ts';

const STYLE_MAP = [
  'u => u',
  'comment-reference => sup',
  "p[style-name='Title'] => h1:fresh",
  "p[style-name='Quote'] => blockquote > p:fresh",
  "p[style-name='Intense Quote'] => blockquote > p:fresh",
  "p[style-name='Source Code'] => pre:separator('\\n')",
];

const NOTES_BY_PART: [RegExp, string][] = [
  [/^word\/(header|footer)\d/, 'Page headers and footers weren’t kept.'],
  [
    /^word\/(charts|diagrams|embeddings)\//,
    'Charts, diagrams and embedded files weren’t kept.',
  ],
];

export async function parseDocx(bytes: Buffer): Promise<ParsedContent> {
  const partNames = await listPackageParts(bytes);
  const { value: html, messages } = await mammoth.convertToHtml(
    { buffer: bytes },
    {
      styleMap: STYLE_MAP,
      includeEmbeddedStyleMap: false,
      externalFileAccess: false,
    },
  );
  const content = parseHtml(html);
  listPartNotes(partNames, NOTES_BY_PART).forEach(note =>
    content.notes.add(note),
  );
  if (
    messages.some(
      ({ type, message }) =>
        type === 'error' || message.includes('element was ignored'),
    )
  ) {
    content.notes.add(
      'Some Word features, such as equations, shapes or linked pictures, weren’t kept.',
    );
  }
  return content;
}
