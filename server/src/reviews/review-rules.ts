import type { Category } from '../businesses/category.js';

const ANONYMOUS_CATEGORIES: Category[] = ['doctor', 'dentist'];
const FIRST_LETTER = /\p{L}\p{M}*/u;

export function isAnonymousCategory(category: Category): boolean {
  return ANONYMOUS_CATEGORIES.includes(category);
}

/** Shortens "Sam Ortiz" to "Sam O.". */
export function abbreviateName(name: string): string {
  const [firstName = name, ...otherNames] = name.split(' ');
  const initial = otherNames.findLast((word) => FIRST_LETTER.test(word))?.match(FIRST_LETTER)?.[0];
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

/** Returns why a customer cannot review a business, or undefined when they can. */
export function findReviewRefusal(customer: {
  isMember: boolean;
  hasCountedVisit: boolean;
}): 'own_business' | 'review_requires_visit' | undefined {
  if (customer.isMember) return 'own_business';
  return customer.hasCountedVisit ? undefined : 'review_requires_visit';
}
