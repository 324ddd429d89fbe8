export type TextSegment =
  { type: 'plain' | 'mention'; text: string } | { type: 'link'; text: string; url: string };

const WEB_ADDRESS = String.raw`\b(?:https?://|www\.)[^\s<>"]+`;
const EMAIL_ADDRESS = String.raw`\b[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+`;
const WORD_CHARACTER = /[\p{L}\p{N}_]/u;
const SENTENCE_PUNCTUATION = ".,;:!?'’”»]*_。，";
const EMOJI_ONLY =
  /^(?:\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*){1,3}$/u;

/** Whether `text` is one to three emoji, which show large and without a bubble. */
export function isEmojiOnly(text: string): boolean {
  return EMOJI_ONLY.test(text);
}

/** Removes the punctuation of the surrounding sentence, and keeps a balanced parenthesis. */
function trimAddress(address: string): string {
  let unmatchedCount = address.split(')').length - address.split('(').length;
  let length = address.length;
  for (; ; length -= 1) {
    const character = address.charAt(length - 1);
    if (character === ')' && unmatchedCount > 0) unmatchedCount -= 1;
    else if (!SENTENCE_PUNCTUATION.includes(character)) return address.slice(0, length);
  }
}

function createSegment(match: RegExpExecArray, text: string): TextSegment | null {
  const [matchedText, webAddress, emailAddress] = match;
  if (webAddress) {
    const address = trimAddress(webAddress);
    const url = /^www/i.test(address) ? `https://${address}` : address;
    return { type: 'link', text: address, url };
  }
  if (emailAddress) return { type: 'link', text: emailAddress, url: `mailto:${emailAddress}` };
  const adjacentCharacters =
    text.charAt(match.index - 1) + text.charAt(match.index + matchedText.length);
  return WORD_CHARACTER.test(adjacentCharacters) ? null : { type: 'mention', text: matchedText };
}

/** Splits `text` at its http, https and e-mail addresses and at each "@" with one of `names`. */
export function splitTextSegments(text: string, names: string[]): TextSegment[] {
  const mentions = [...names]
    .sort((first, second) => second.length - first.length)
    .map((name) => `@${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
  const pattern = new RegExp(
    [`(${WEB_ADDRESS})`, `(${EMAIL_ADDRESS})`, ...mentions].join('|'),
    'gi',
  );

  const segments: TextSegment[] = [];
  let index = 0;
  for (const match of text.matchAll(pattern)) {
    const segment = createSegment(match, text);
    if (!segment) continue;
    segments.push({ type: 'plain', text: text.slice(index, match.index) }, segment);
    index = match.index + segment.text.length;
  }
  segments.push({ type: 'plain', text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}
