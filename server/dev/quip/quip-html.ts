/** Builders of the HTML that Quip's API writes. */

export function formatQuipItem(text: string, className = ''): string {
  return `<li id='item' class='${className}' value='1'><span id='item'>${text}</span>\n\n<br/></li>`;
}

export function formatQuipList(
  sectionStyle: 5 | 6 | 7,
  items: string,
  attributes = '',
): string {
  return `<div data-section-style='${sectionStyle}' ${attributes}><ul id='list'>${items}</ul></div>`;
}

/** A cell is its text, or its formula and displayed value. Without `headers` the columns have letters. */
export function formatQuipTable(
  name: string,
  rows: (string | [string, string])[][],
  headers?: string[],
): string {
  const headerCells = rows[0].map((_, index) =>
    headers
      ? `<th id='h${index}'><span>${headers[index]}</span>\n\n<br/></th>`
      : `<th id='h${index}' class='empty'>${String.fromCharCode(65 + index)}<br/></th>`,
  );
  const bodyRows = rows.map((row, rowIndex) => {
    const cells = row.map((cell, columnIndex) => {
      const [formula, text] =
        typeof cell === 'string'
          ? ['', cell]
          : [` formula='${cell[0]}'`, cell[1]];
      return `<td id='s:${rowIndex}_${columnIndex}'><span id='s:${rowIndex}_${columnIndex}'${formula}>${text || '\u200B'}</span>\n\n<br/></td>`;
    });
    return `<tr><td style='background-color:#f0f0f0'>${rowIndex + 1}</td>${cells.join('')}</tr>`;
  });
  return `<div data-section-style='13'><table title='${name}'><thead><tr><th class='empty' style='width: 2em'/>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table></div>`;
}
