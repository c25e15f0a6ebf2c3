const FALLBACK_STEM = 'Menu';

/**
 * Returns a file name without extension that every file system and receiving app accepts: the letters and
 * digits of `menuName`, in any script, joined by hyphens.
 */
export function createFileStem(menuName: string): string {
  const words = menuName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return words?.join('-') ?? FALLBACK_STEM;
}
