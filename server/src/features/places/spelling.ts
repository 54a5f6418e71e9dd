import anyAscii from 'any-ascii';

/** Lower-case ASCII words, from any script: "Gold’s Gym, Łódź" gives golds, gym, lodz. */
export function plainWords(text: string): string[] {
  return (
    anyAscii(text.normalize('NFC').replace(/[\p{S}'’]/gu, ''))
      .toLowerCase()
      .replace(/['`]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** The same for every way to case, accent, space and punctuate a text. */
export function plainKey(text: string): string {
  return plainWords(text).join('');
}

/** New York City gives newyorkcity, yorkcity, city. */
export function tailsOf(words: string[]): string[] {
  return words.map((_, at) => words.slice(at).join(''));
}

/** As much of a search as can tell places apart, which bounds its work. */
export function searchWords(text: string): string[] {
  return plainWords(plainWords(text).join(' ').slice(0, 60)).slice(0, 8);
}

/** A shorter word is one slip away from too many others. */
export const TYPO_MIN_LENGTH = 4;

/** What `word` may have been, before one letter was added, swapped, mistyped or left out. */
export function oneTypoAway(word: string, letters: string): string[] {
  const guesses = new Set<string>();
  for (let at = 0; at < word.length; at++) {
    const [before, here, after] = [
      word.slice(0, at),
      word.charAt(at),
      word.slice(at + 1),
    ];
    guesses.add(before + after);
    guesses.add(before + after.charAt(0) + here + after.slice(1));
    for (const letter of letters) {
      guesses.add(before + letter + after);
      guesses.add(before + letter + here + after);
    }
  }
  return [...guesses];
}
