import type { Case } from '@doorproof/domain';
import Fuse from 'fuse.js';

// Fuse searches again for every 32 characters of a query.
const LONGEST_FUZZY_QUERY = 32;

/**
 * Finds cases by name or reference. Near matches count only when nothing matches as typed,
 * because each reference is one slip away from its neighbours.
 */
export function createCaseSearch(cases: readonly Case[]) {
  const fuse = new Fuse(cases, {
    keys: ['customerName', 'reference'],
    threshold: 0.3,
    ignoreLocation: true,
  });

  return (typed: string): readonly Case[] => {
    const query = typed.trim().toLowerCase();
    const words = query.split(/\s+/);
    const exact = cases.filter(
      ({ customerName, reference, clientReference }) => {
        const text = [customerName, reference, clientReference]
          .join(' ')
          .toLowerCase();
        return words.every(word => text.includes(word));
      },
    );
    return exact.length > 0
      ? exact
      : fuse
          .search(query.slice(0, LONGEST_FUZZY_QUERY))
          .map(({ item }) => item);
  };
}
