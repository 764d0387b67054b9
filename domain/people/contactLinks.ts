/** An address may hold `?` or `&`, which would otherwise start the mail's headers. */
export const mailLink = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** Leaves out the (0) of `+44 (0)20 …`, and dials an extension after a pause. */
export function callLink(phone: string): string {
  const dialled = phone
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext\w*\.?|x|#)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialled}`;
}
