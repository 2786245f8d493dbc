import { isDatabaseUnavailable, unwrapQueryError } from '../database/database-errors.js';

function describeFailure(error: unknown): string {
  const cause = unwrapQueryError(error) as NodeJS.ErrnoException;
  // A refused connection to a host with several addresses has a code and an empty message.
  const reason = cause.message || String(cause.code);
  return isDatabaseUnavailable(cause) ? `Cannot connect to DATABASE_URL: ${reason}` : reason;
}

/** Runs an entry point. A failure prints one line, with no stack or SQL, and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
