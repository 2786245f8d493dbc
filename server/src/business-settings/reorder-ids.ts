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
