export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
/** A small file can unpack into a picture too large for a colleague's phone. */
export const MAX_PHOTO_SIDE = 1024;

const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const JPEG_START = [0xff, 0xd8, 0xff];
/** The baseline, extended and progressive frame headers. */
const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2];

function sidesOf(bytes: Uint8Array): number[] | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const startsWith = (start: number[]): boolean =>
    start.every((byte, index) => bytes[index] === byte);

  if (startsWith(PNG_START) && bytes.length >= 24)
    return [view.getUint32(16), view.getUint32(20)];
  if (!startsWith(JPEG_START)) return null;
  for (let at = 2; at + 9 <= bytes.length; at += 2 + view.getUint16(at + 2)) {
    if (JPEG_FRAMES.includes(view.getUint16(at)))
      return [view.getUint16(at + 5), view.getUint16(at + 7)];
  }
  return null;
}

/** Judged by content: a JPEG or PNG of at most MAX_PHOTO_SIDE pixels a side. */
export function isUsablePhoto(bytes: Uint8Array): boolean {
  return (
    sidesOf(bytes)?.every(side => side > 0 && side <= MAX_PHOTO_SIDE) ?? false
  );
}
