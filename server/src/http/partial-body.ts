export const EMPTY_BODY_MESSAGE = 'body must contain at least one field';

/** Refines a PATCH body whose fields are all optional: an `UPDATE` needs at least one. */
export function hasAnyField(body: object): boolean {
  return Object.keys(body).length > 0;
}
