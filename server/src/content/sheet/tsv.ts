/** A quoted field, which may span lines, or else plain text up to the next separator. */
const FIELD = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\r\n]*))(\t|\r\n|\r|\n|$)/y;

/** Reads the clipboard text of Excel and Google Sheets, where an unpaired quote is plain text. */
export function parseTsv(text: string): string[][] {
  const rows: string[][] = [];
  let row: string[] = [];
  FIELD.lastIndex = 0;
  do {
    const [, quotedText, plainText = '', separator] = FIELD.exec(text) ?? [];
    row.push(
      quotedText?.replaceAll('""', '"').replaceAll('\r\n', '\n') ?? plainText,
    );
    if (separator !== '\t') {
      rows.push(row);
      row = [];
    }
  } while (FIELD.lastIndex < text.length || row.length > 0);
  return rows;
}

export function formatTsv(rows: string[][]): string {
  return rows.map(row => row.map(formatField).join('\t')).join('\n');
}

function formatField(text: string): string {
  return /^"|[\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
