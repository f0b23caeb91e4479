/** Widths as a share of the font size, a little above the averages of Inter. */
const NARROW_CHARACTER_WIDTH = 0.3;
const CHARACTER_WIDTH = 0.56;
const BROAD_CHARACTER_WIDTH = 0.7;
const IDEOGRAPH_WIDTH = 1.05;

const FIRST_IDEOGRAPH_CODE_POINT = 0x2e80;
const NARROW_CHARACTER = /[ .,:;'’!|ijlI]/;
const BROAD_CHARACTER = /[A-Z\d$€£%@mw]/;
/** More than any slide holds. */
const MAX_MEASURED_LENGTH = 2000;

function getCharacterWidth(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_IDEOGRAPH_CODE_POINT) {
    return IDEOGRAPH_WIDTH;
  }
  if (NARROW_CHARACTER.test(character)) {
    return NARROW_CHARACTER_WIDTH;
  }
  return BROAD_CHARACTER.test(character)
    ? BROAD_CHARACTER_WIDTH
    : CHARACTER_WIDTH;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text.slice(0, MAX_MEASURED_LENGTH)).reduce(
    (width, character) => width + getCharacterWidth(character) * fontSize,
    0,
  );
}

/** An estimate gives every device the same layout, in one render. */
export function estimateLineCount(
  text: string,
  fontSize: number,
  width: number,
): number {
  let lineCount = 0;
  for (const paragraph of text.slice(0, MAX_MEASURED_LENGTH).split('\n')) {
    let lineWidth = 0;
    lineCount += 1;
    for (const word of paragraph.split(' ')) {
      const wordWidth = estimateTextWidth(word, fontSize);
      if (lineWidth > 0 && lineWidth + wordWidth > width) {
        lineCount += 1;
        lineWidth = 0;
      }
      const breakCount = Math.max(0, Math.ceil(wordWidth / width) - 1);
      lineCount += breakCount;
      lineWidth +=
        wordWidth - breakCount * width + NARROW_CHARACTER_WIDTH * fontSize;
    }
  }
  return lineCount;
}
