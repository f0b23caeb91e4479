import { describe, expect, it } from 'vitest';
import { createZip } from '../support/imports.ts';
import { convertSource } from './conversion.ts';

const NAMESPACES =
  'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

function formatRun(text: string, properties = '') {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
}

function formatParagraph(runs: string, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`;
}

/** `parts` holds the content of further parts by their root element, such as `comments`. */
async function convertDocx(body: string, parts: Record<string, string> = {}) {
  const entries = Object.entries({
    document: `<w:body>${body}</w:body>`,
    ...parts,
  }).map(([name, content]) => [
    `word/${name}.xml`,
    `<w:${name} ${NAMESPACES}>${content}</w:${name}>`,
  ]);
  return convertSource('docx', await createZip(Object.fromEntries(entries)));
}

describe('Word', () => {
  it('reads headings and marks', async () => {
    const content = await convertDocx(
      formatParagraph(formatRun('Goals'), '<w:pStyle w:val="Heading2"/>') +
        formatParagraph(formatRun('Open', '<w:b/>')),
    );

    expect(content).toMatchObject({
      markdown: '## Goals\n\n**Open**',
      notes: '',
    });
  });

  it.each([
    ['Block Text', '> Text'],
    ['Quotations', '> Text'],
    ['Preformatted Text', '```\nText\n```'],
    ['heading 7', '### Text'],
  ])('reads the style %s', async (styleName, expectedMarkdown) => {
    const { markdown } = await convertDocx(
      formatParagraph(formatRun('Text'), '<w:pStyle w:val="s"/>'),
      {
        styles: `<w:style w:type="paragraph" w:styleId="s"><w:name w:val="${styleName}"/></w:style>`,
      },
    );

    expect(markdown).toBe(expectedMarkdown);
  });

  it('keeps apart the words around a page break', async () => {
    const { markdown } = await convertDocx(
      formatParagraph(
        `${formatRun('End')}<w:r><w:br w:type="page"/></w:r>${formatRun('Start')}`,
      ),
    );

    expect(markdown).toBe('End<br>Start');
  });

  it('makes a comment a thread on its paragraph, with its author and date', async () => {
    const { markdown, messages, anchors, blocks } = await convertDocx(
      formatParagraph(formatRun('Intro')) +
        formatParagraph(
          `${formatRun('Saturday')}<w:r><w:commentReference w:id="7"/></w:r>`,
        ),
      {
        comments: `<w:comment w:id="7" w:author="Sam &amp; Bo" w:date="2026-09-14T09:30:00Z">${formatParagraph(formatRun('Final?'))}${formatParagraph(formatRun('Tell me'))}</w:comment>`,
      },
    );

    expect(markdown).toBe('Intro\n\nSaturday');
    expect(messages).toMatchObject([
      {
        authorName: 'Sam & Bo',
        text: 'Final?\nTell me',
        createdAt: new Date('2026-09-14T09:30:00Z'),
      },
    ]);
    expect(anchors.get(messages[0].anchorIds[0])).toEqual({
      anchorBlockId: blocks[1].id,
      quote: 'Saturday',
    });
  });

  it('lists footnotes after the text', async () => {
    const { markdown } = await convertDocx(
      formatParagraph(
        `${formatRun('Text')}<w:r><w:footnoteReference w:id="2"/></w:r>`,
      ),
      {
        footnotes: `<w:footnote w:id="2">${formatParagraph(formatRun('Source'))}</w:footnote>`,
      },
    );

    expect(markdown).toBe('Text\\[1\\]\n\n1. Source');
  });

  it.each([
    [
      'Tracked changes were accepted.',
      '<w:del w:id="1"><w:r><w:delText>Old</w:delText></w:r></w:del>',
    ],
    ['Hidden text is now visible.', formatRun('Draft', '<w:vanish/>')],
    [
      'Text colors weren’t kept.',
      formatRun('Late', '<w:highlight w:val="red"/>'),
    ],
  ])('reports: %s', async (expectedNote, runs) => {
    expect((await convertDocx(formatParagraph(runs))).notes).toBe(expectedNote);
  });

  it('reports that an interrupted list starts again', async () => {
    const step = formatParagraph(
      formatRun('Step'),
      '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>',
    );

    const { notes } = await convertDocx(
      step + formatParagraph(formatRun('Remark')) + step,
      {
        numbering:
          '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"/></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>',
      },
    );

    expect(notes).toContain('Each numbered list starts at 1');
  });

  it('refuses a file that unpacks to too much text', async () => {
    const docx = await createZip({
      'word/document.xml': Buffer.alloc(31 * 1024 ** 2),
    });

    await expect(convertSource('docx', docx)).rejects.toThrow(
      'more than 30 MB',
    );
  });
});
