/** Returns how many responses have each HTTP status, such as `{ 200: 1, 409: 49 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
