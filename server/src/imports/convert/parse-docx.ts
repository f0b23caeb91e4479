import mammoth from 'mammoth';
import { parseHtml } from './html/parse-html.ts';
import {
  getRunText,
  listDescendants,
  listLossNotes,
  listPartElements,
  type LossRule,
  type PackageParts,
  readPackageParts,
} from './office-package.ts';
import type { ParsedContent, ParsedMessage } from './parsed-content.ts';

/** By the style names of Word, LibreOffice and pandoc. */
const STYLE_MAP = [
  'u => u',
  'comment-reference => sup',
  "br[type='page'] => br",
  "br[type='column'] => br",
  ...mapStyles('p', ['Title'], 'h1:fresh'),
  ...mapStyles('p', ['Heading 7', 'Heading 8', 'Heading 9'], 'h3:fresh'),
  ...mapStyles(
    'p',
    ['Quote', 'Intense Quote', 'Block Text', 'Quotations'],
    'blockquote > p:fresh',
  ),
  ...mapStyles(
    'p',
    ['Source Code', 'Preformatted Text', 'HTML Preformatted'],
    "pre:separator('\\n')",
  ),
  ...mapStyles('r', ['Verbatim Char', 'Source Text', 'HTML Code'], 'code'),
  ...mapStyles('r', ['Emphasis'], 'em'),
  ...mapStyles('r', ['Strong Emphasis'], 'strong'),
];

// These three match the HTML that the library writes.
const COMMENT_REFERENCE =
  /<a href="#(comment-\d+)" id="comment-ref-\d+">[^<]*<\/a>/g;
const COMMENT_LIST = /<dl>.*<\/dl>$/s;
const FOOTNOTE_BACKLINK = /<a href="#(?:foot|end)note-ref-\d+">↑<\/a>/g;

const BODY_PART = /^word\/document\d*\.xml$/;
const UNSUPPORTED_FEATURE_NOTE =
  'Some Word features, such as equations, shapes or linked pictures, weren’t kept.';
const LOSS_RULES: LossRule[] = [
  {
    partName: /^word\/(header|footer)\d/,
    content: /<w:(t|drawing|pict)[ >]/,
    note: 'Page headers and footers weren’t kept.',
  },
  {
    partName: /^word\/(charts|diagrams|embeddings)\//,
    note: 'Charts, diagrams and embedded files weren’t kept.',
  },
  {
    partName: BODY_PART,
    content: /<(m:oMath|w:object)[ >]/,
    note: UNSUPPORTED_FEATURE_NOTE,
  },
  {
    partName: BODY_PART,
    content: /<w:(ins|del|moveFrom) /,
    note: 'Tracked changes were accepted.',
  },
  {
    partName: BODY_PART,
    content: /<w:vanish ?\/>/,
    note: 'Hidden text is now visible.',
  },
  {
    partName: BODY_PART,
    content: /<w:(highlight|color) w:val="(?!auto|none|000000)/,
    note: 'Text colors weren’t kept.',
  },
];

export async function parseDocx(bytes: Buffer): Promise<ParsedContent> {
  const parts = await readPackageParts(bytes);
  const { value: html, messages: problems } = await mammoth.convertToHtml(
    { buffer: bytes },
    {
      styleMap: STYLE_MAP,
      includeEmbeddedStyleMap: false,
      externalFileAccess: false,
    },
  );
  const comments = readComments(parts);
  const content = parseHtml(
    (comments.length > 0
      ? html
          .replace(COMMENT_LIST, '')
          .replace(COMMENT_REFERENCE, '<span annotationid="$1"></span>')
      : html
    ).replace(FOOTNOTE_BACKLINK, ''),
  );
  listLossNotes(parts, LOSS_RULES).forEach(note => content.notes.add(note));
  if (
    problems.some(
      ({ type, message }) =>
        type === 'error' || message.includes('element was ignored'),
    )
  ) {
    content.notes.add(UNSUPPORTED_FEATURE_NOTE);
  }
  // The library drops Word's numbers, and ends a list at any other paragraph.
  if (content.blocks.filter(block => block.type === 'orderedList').length > 1) {
    content.notes.add(
      'Each numbered list starts at 1, also where Word continued the numbers.',
    );
  }
  return { ...content, messages: comments };
}

function mapStyles(
  kind: 'p' | 'r',
  styleNames: string[],
  htmlPath: string,
): string[] {
  return styleNames.map(name => `${kind}[style-name='${name}'] => ${htmlPath}`);
}

/** The library would append them to the text, without their authors and dates. */
function readComments(parts: PackageParts): ParsedMessage[] {
  return listPartElements(parts, 'word/comments.xml', 'comment').map(
    comment => ({
      authorName: comment.getAttribute('w:author') ?? '',
      text: listDescendants(comment, 'p').map(getRunText).join('\n'),
      createdAt: new Date(
        Date.parse(comment.getAttribute('w:date') ?? '') || Date.now(),
      ),
      anchorIds: [`comment-${comment.getAttribute('w:id')}`],
    }),
  );
}
