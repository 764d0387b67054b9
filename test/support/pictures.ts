/** A PNG of four pixels. */
export const PORTRAIT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAE0lEQVR4nGPQmtv/8kgWAxADWQAwOAbbRLwKOQAAAABJRU5ErkJggg==',
  'base64',
);

/** The start of a JPEG: an application segment, and then the frame with its size. */
export function jpegHeader(width: number, height: number) {
  const bytes = Buffer.from('ffd8ffe000040000ffc00011080000000003', 'hex');
  bytes.writeUInt16BE(height, 13);
  bytes.writeUInt16BE(width, 15);
  return bytes;
}
