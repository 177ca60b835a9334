const PHONE_NUMBER_PATTERN = /\+?\(?\d[\d\s().-]*/;
const EXTENSION_PATTERN = /^\W*(?:x|ext\w*|#)\W*(\d+)/i;

/** Returns a URL that dials the first number in `phone` and, after a pause, its extension. */
export function buildPhoneUrl(phone: string | null): string | null {
  const match = PHONE_NUMBER_PATTERN.exec(phone ?? '');
  if (match === null) return null;
  const extension = EXTENSION_PATTERN.exec(match.input.slice(match.index + match[0].length))?.[1];
  return `tel:${match[0].replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}

export function buildEmailUrl(email: string | null): string | null {
  return email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
