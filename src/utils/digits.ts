// The code points of zero in the Arabic, Persian, Devanagari, Bengali and Myanmar scripts.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

/** A phone's number pad types the digits of its language's script. */
export function convertDigitsToAscii(text: string): string {
  return [...text.normalize('NFKC')].map(convertDigit).join('');
}

function convertDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}
