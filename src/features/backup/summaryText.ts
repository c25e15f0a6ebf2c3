import { formatCount } from '../../ui/wording';

const BYTES_PER_MEGABYTE = 1e6;
const MIN_MEGABYTES = 0.1;

/** Returns "6 menus, 4 screens", which wraps only at the comma. */
export function formatContents(menuCount: number, screenCount: number): string {
  const counts = [formatCount(menuCount, 'menu'), formatCount(screenCount, 'screen')];
  return counts.map(count => count.replace(' ', '\u00a0')).join(', ');
}

/** Returns "12 (5.4 MB)", or "None". */
export function formatPhotoSummary(imageCount: number, byteCount: number): string {
  if (imageCount === 0) return 'None';
  return `${imageCount} (${Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_MEGABYTES).toFixed(1)} MB)`;
}
