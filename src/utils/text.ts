import { formatNumber } from './numbers';

/** "1 visit" or "3 visits" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Classic cut, Beard trim" */
export function joinNames(items: { name: string }[]): string {
  return items.map(({ name }) => name).join(', ');
}

/** "Barber · 0.2 mi", without the parts that are missing. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
