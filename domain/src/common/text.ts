export const DELETED_PLAYER_NAME = 'Deleted player';

export function getFirstName(name: string): string {
  return name === DELETED_PLAYER_NAME ? name : (name.split(' ')[0] ?? name);
}

/** Returns `count` with its noun, such as "1 match" or "3 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function getOrdinalSuffix(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][position % 10] ?? 'th');
}

export function formatOrdinal(position: number): string {
  return `${position}${getOrdinalSuffix(position)}`;
}

/** Shortens `text` to at most `maxLength` code points, ending in an ellipsis if it was longer. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}
