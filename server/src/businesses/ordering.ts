import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { createNotFoundError } from '../http/problem.js';

/** Puts `requestedIds` first. The rest follow, so a list that predates an addition still works. */
export function reorderIds(
  currentIds: string[],
  requestedIds: string[],
  parameterName: string,
): string[] {
  const unknownId = requestedIds.find((id) => !currentIds.includes(id));
  if (unknownId) throw createNotFoundError(parameterName, unknownId);
  return [...new Set([...requestedIds, ...currentIds])];
}

/** The zero-based index of each row's `idColumn` in `orderedIds`. */
export function getPositionIn(orderedIds: string[], idColumn: SQLWrapper): SQL {
  return sql`array_position(${sql.param(orderedIds)}::uuid[], ${idColumn}) - 1`;
}
