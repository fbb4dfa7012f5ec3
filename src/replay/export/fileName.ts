const MAX_NAME_LENGTH = 50;

/** Anything but the letters, digits and combining marks of any script. */
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/u;

/** Marks that only style an emoji. */
const EMOJI_MARK_PATTERN = /[\uFE00-\uFE0F]|\u20E3/g;

/**
 * Joins the words of a round's name with hyphens. The result has no path
 * separator, dot or shell character, and stays under 255 bytes.
 */
export function createExportFileName(
  roundName: string,
  extension: 'mp4' | 'zip',
): string {
  const words = [...roundName.replace(EMOJI_MARK_PATTERN, '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '');
  return `${['Throwprint', ...words].join('-')}.${extension}`;
}
