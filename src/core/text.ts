/** Returns text such as "1 sheet" or "1,200 sheets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Ignores case, and accents on Latin, Greek and Cyrillic letters. */
export function matchesQuery(text: string, query: string): boolean {
  return foldText(text).includes(foldText(query.trim()));
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
