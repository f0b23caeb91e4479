import { describe, expect, it } from 'vitest';
import {
  formatQuipItem,
  formatQuipList,
  formatQuipTable,
} from '../../dev/quip/quip-html.ts';
import { convertSource } from './conversion.ts';

describe('HTML', () => {
  it.each([
    [
      'checklists',
      formatQuipList(
        7,
        formatQuipItem('Done', 'checked') + formatQuipItem('Open'),
      ),
      '- [x] Done\n- [ ] Open',
    ],
    [
      'sublists that are siblings',
      formatQuipList(
        6,
        `${formatQuipItem('A')}<ul>${formatQuipItem('B')}</ul>${formatQuipItem('C')}`,
      ),
      '1. A\n   1. B\n2. C',
    ],
    [
      'bullets under a numbered step',
      formatQuipList(6, formatQuipItem('A')) +
        formatQuipList(5, `<ul>${formatQuipItem('B')}</ul>`),
      '1. A\n   - B',
    ],
    [
      'continued numbering',
      `${formatQuipList(6, formatQuipItem('A'))}<p>Text</p>${formatQuipList(6, formatQuipItem('B'), 'class="list-numbering-continue"')}`,
      '1. A\n\nText\n\n2. B',
    ],
    [
      'restarted numbering',
      formatQuipList(
        6,
        formatQuipItem('A'),
        'class="list-numbering-restart-at" style="--indent0: 4"',
      ),
      '4. A',
    ],
    [
      'only the last break dropped',
      formatQuipList(5, formatQuipItem('A<br>B')),
      '- A<br>B',
    ],
    [
      'every line of code',
      "<pre class='prettyprint'>if x:<br>\u00A0\u00A0<code>y</code><br><br>z</pre>",
      '```\nif x:\n  y\n\nz\n```',
    ],
    [
      'paragraphs ended by breaks',
      'One<br/>\n\n<br/>\n\nTwo <b>bold</b><br/>',
      'One\n\n<p></p>\n\nTwo **bold**',
    ],
    [
      'markup that is not XML',
      "<p>A<hr style='width:100%'><blockquote>B</blockquote><h4>C</h4>",
      'A\n\n---\n\n> B\n\n### C',
    ],
    [
      'a person by name',
      '<p><control><a href="https://quip.com/XYJAEA0Sgev">Ana</a></control></p>',
      '@Ana',
    ],
    [
      'real headers without row numbers',
      formatQuipTable('T', [['1', 'x']], ['No', 'Name']),
      '| No | Name |\n| --- | --- |\n| 1 | x |',
    ],
    [
      'ordinary nested lists',
      '<ol start=3><li>A<ul><li><input type=checkbox checked> B</li></ul></li></ol>',
      '3. A\n   - [x] B',
    ],
    [
      'raised and lowered numbers',
      '<p>10<sup>-3</sup> g H<sub>2</sub>O, 1<sup>st</sup></p>',
      '10⁻³ g H₂O, 1st',
    ],
    [
      'no script and no script address',
      '<script>run()</script><p><a href="javascript:run()">Text</a></p>',
      'Text',
    ],
  ])('reads %s', async (_name, html, expectedMarkdown) => {
    expect((await convertSource('html', html)).markdown).toBe(expectedMarkdown);
  });

  it('takes the title from Quip’s first heading', async () => {
    const content = await convertSource(
      'html',
      "<h1 id='SSfACAf6Nwn'>In/Out 計画</h1><p>Text</p>",
    );

    expect(content).toMatchObject({ title: 'In/Out 計画', markdown: 'Text' });
  });

  it('keeps the text of a live app, and reports it', async () => {
    const payload = JSON.stringify({
      columns: [{ headerContent: 'To do', cards: [{ content: 'Paint' }] }],
    });

    const content = await convertSource(
      'html',
      `<div data-live-app-id="k" data-live-app-payload='${payload}'><details>To do</details></div>`,
    );

    expect(content).toMatchObject({
      markdown: 'To do\n\nPaint',
      notes: 'A live app was kept as plain text.',
    });
  });

  it('reads a spreadsheet with every tab, leading empty rows, formats and multi-line cells', async () => {
    const html =
      formatQuipTable('Costs', [
        ['', ''],
        ['a<br>b', '$1,200.50'],
        ['007', ['=B2*2', '$2,401.00']],
        ['', ''],
      ]) + formatQuipTable('Sum', [[['=Costs!B3', '2401']]]);

    const { type, tabs } = await convertSource('html', html);

    expect(type).toBe('sheet');
    expect(tabs).toMatchObject([
      {
        name: 'Costs',
        texts: [
          ['', ''],
          ['a\nb', '$1,200.50'],
          ['007', '$2,401.00'],
        ],
      },
      { name: 'Sum', values: [[2401]] },
    ]);
  });

  it('keeps the value of an unknown function, and reports it', async () => {
    const { tabs, notes } = await convertSource(
      'html',
      formatQuipTable('T', [[['=SALESFORCE(1)', '42']]]),
    );

    expect(tabs[0].cells[0][0]).toMatchObject({
      value: 42,
      hasImportedValue: true,
    });
    expect(notes).toContain('1 formula');
  });

  it('keeps columns aligned around merged cells', async () => {
    const { markdown } = await convertSource(
      'html',
      '<table><tr><td rowspan=2>a<td>b<tr><td>c</table>',
    );

    expect(markdown).toBe('| a | b |\n| --- | --- |\n|  | c |');
  });

  it('refuses extreme nesting', async () => {
    await expect(
      convertSource('html', '<div>'.repeat(100_000)),
    ).rejects.toThrow('nested too deeply');
  });
});

describe('Markdown', () => {
  it('reads a byte order mark, CRLF and front matter', async () => {
    const content = await convertSource(
      'markdown',
      '\uFEFF---\r\ntitle: "Café"\r\n---\r\n# Café\r\n\r\n- [x] Done\r\n',
    );

    expect(content).toMatchObject({ title: 'Café', markdown: '- [x] Done' });
  });

  it('keeps a footnote as text, and leaves code as it is', async () => {
    const code = '```\n[^a]: b\n```';

    const { markdown } = await convertSource(
      'markdown',
      `Text[^1]\n\n[^1]: Ibid.\n\n${code}`,
    );

    expect(markdown).toBe(`Text\\[^1\\]\n\n\\[^1\\]: Ibid.\n\n${code}`);
  });

  it('keeps a first heading that is not the title', async () => {
    expect(await convertSource('markdown', '# Goals')).toMatchObject({
      title: 'File name',
      markdown: '# Goals',
    });
  });
});
