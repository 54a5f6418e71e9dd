/** Crockford's base 32, which has no two characters that look alike. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_LENGTH = 12;

const WHOLE_CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

export function inviteLink(code: string): string {
  return `repfellow://invite/${code}`;
}

/** In groups of four, to read out or copy by hand. */
export function spellInviteCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

/** Finds the code in what was typed or pasted: the code, a link, or a whole invitation. */
export function readInviteCode(text: string): string | undefined {
  return [
    text.match(/\binvite\/([\w-]+)/i)?.[1],
    text.match(/\b\w{4}-\w{4}-\w{4}\b/)?.[0],
    text,
  ]
    .map((written = '') =>
      written
        .toUpperCase()
        .replace(/[^\p{L}\p{N}]/gu, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1')
    )
    .find((code) => WHOLE_CODE.test(code));
}
