import { parseArgs } from 'node:util';
import { drizzle } from 'drizzle-orm/node-postgres';
import { loadDatabaseUrl } from '../config/config.js';
import { InvitesRepository } from '../invites/invites.repository.js';
import { runCommand } from './run-command.js';

const MAX_INVITE_COUNT = 1000;

function parseInviteCount(): number {
  const { values } = parseArgs({ options: { count: { type: 'string', default: '1' } } });
  const inviteCount = Number(values.count);
  if (!Number.isInteger(inviteCount) || inviteCount < 1 || inviteCount > MAX_INVITE_COUNT) {
    throw new Error(
      `--count must be an integer between 1 and ${MAX_INVITE_COUNT}, received ${values.count}`,
    );
  }
  return inviteCount;
}

await runCommand(async () => {
  const inviteCount = parseInviteCount();
  const database = drizzle(loadDatabaseUrl(process.env), { casing: 'snake_case' });
  const repository = new InvitesRepository(database);
  for (let index = 0; index < inviteCount; index++) {
    const invite = await repository.insertRandomInvite({ createdAt: new Date() });
    console.log(invite.code);
  }
  await database.$client.end();
});
