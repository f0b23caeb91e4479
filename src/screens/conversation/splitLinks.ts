const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>]+)/gi;
const TRAILING_PUNCTUATION = /[.,;:!?'"’”\]。、]/;

export interface TextSegment {
  text: string;
  href?: string;
}

export function splitLinks(text: string): TextSegment[] {
  // `split` puts each captured address at an odd index.
  return text.split(WEB_ADDRESS).flatMap((part, index) => {
    if (index % 2 === 0) {
      return [{ text: part }];
    }
    const address = trimPunctuation(part);
    const href = /^www/i.test(address) ? `https://${address}` : address;
    return [{ text: address, href }, { text: part.slice(address.length) }];
  });
}

/** Punctuation at the end belongs to the sentence, except a parenthesis that the address opens. */
function trimPunctuation(address: string): string {
  let surplusCount = address.split(')').length - address.split('(').length;
  let endIndex = address.length;
  for (; ; endIndex--) {
    const character = address.charAt(endIndex - 1);
    if (character === ')' && surplusCount > 0) {
      surplusCount -= 1;
    } else if (!TRAILING_PUNCTUATION.test(character)) {
      return address.slice(0, endIndex);
    }
  }
}
