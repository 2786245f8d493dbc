import { beforeAll, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import type { DevAccount } from '../../dev/dev-accounts.js';
import { type Permission, PERMISSIONS } from '../../src/access/permissions.js';
import {
  createClient,
  type Example,
  EXAMPLES,
  sendExample,
  STAFF_EXAMPLES,
  toTestRows,
} from '../catalog/examples.js';
import { selectFixture, useSharedFixture } from '../catalog/fixture-source.js';
import { createCustomerFixture } from '../support/client-fixtures.js';
import { createBusinessFixture, createMemberFixture } from '../support/fixtures.js';
import { getTableChecksums } from '../support/table-search.js';
import { requestDeactivation } from '../support/team-fixtures.js';
import { useTestServer } from '../support/test-server.js';
import { SUFFICIENT_PERMISSION_SETS } from './access-table.js';

const server = useTestServer();
const fixture = useSharedFixture(server);
const nonMembers: Record<string, DevAccount> = {};

// Whoever scans a charge can read it, so its rule concerns fields instead of the status.
const restrictedExamples = STAFF_EXAMPLES.filter(
  ({ operation }) => operation.operationId !== 'getCharge',
);
const chargeExample = STAFF_EXAMPLES.filter(
  ({ operation }) => operation.operationId === 'getCharge',
)[0];

beforeAll(async () => {
  const deactivatedMember = await createMemberFixture(server, fixture.business, [...PERMISSIONS]);
  await requireBody(requestDeactivation(fixture.business, deactivatedMember.staffId));
  Object.assign(nonMembers, {
    'a customer': await createCustomerFixture(server, fixture.business),
    "another business's owner": (await createBusinessFixture(server)).owner,
    'a deactivated member': deactivatedMember,
  });
});

function getSufficientSets({ operation }: Example) {
  return SUFFICIENT_PERMISSION_SETS.get(operation.operationId) ?? [];
}

/** Returns the largest sets of permissions that contain none of the example's sufficient sets. */
function listInsufficientSets(example: Example) {
  return getSufficientSets(example).reduce(
    (sets, sufficientSet) =>
      sets.flatMap((set) =>
        sufficientSet.map((omitted) => set.filter((permission) => permission !== omitted)),
      ),
    [[...PERMISSIONS] as Permission[]],
  );
}

function toPermissionRows(listSets: (example: Example) => Permission[][]) {
  return restrictedExamples.flatMap((example) =>
    listSets(example).map((permissions) => [example.name, permissions, example] as const),
  );
}

it('has a rule for every staff operation', () => {
  const operationIds = restrictedExamples.map(({ operation }) => operation.operationId);

  expect(new Set(SUFFICIENT_PERMISSION_SETS.keys())).toEqual(new Set(operationIds));
});

describe('a signed-out caller', () => {
  const sessionExamples = EXAMPLES.filter(({ callerName }) => callerName !== undefined);

  it.each(toTestRows(sessionExamples))('gets 401 from %s', async (_name, example) => {
    expect((await sendExample(createClient(server), example, fixture)).status).toBe(401);
  });
});

describe.each(['a customer', "another business's owner", 'a deactivated member'])(
  '%s',
  (callerName) => {
    it.each(toTestRows(restrictedExamples))('gets 404 from %s', async (_name, example) => {
      expect((await sendExample(nonMembers[callerName].api, example, fixture)).status).toBe(404);
    });

    it('changes no data with any of these requests', async () => {
      const expectedChecksums = await getTableChecksums(server);

      for (const example of restrictedExamples)
        await sendExample(nonMembers[callerName].api, example, fixture);

      expect(await getTableChecksums(server)).toEqual(expectedChecksums);
    });

    it('reads a charge without its payer', async () => {
      const charge = await requireBody(
        sendExample(nonMembers[callerName].api, chargeExample, fixture),
      );

      expect(charge.details).toBeNull();
    });
  },
);

describe('a member without the permission', () => {
  it.each(toPermissionRows(listInsufficientSets))(
    'gets 403 from %s with %j',
    async (_name, permissions, example) => {
      const { api } = await createMemberFixture(server, fixture.business, permissions);

      expect((await sendExample(api, example, fixture)).status).toBe(403);
    },
  );

  it('reads a charge without its payer', async () => {
    const permissions = PERMISSIONS.filter((permission) => permission !== 'charge');
    const { api } = await createMemberFixture(server, fixture.business, permissions);

    expect((await requireBody(sendExample(api, chargeExample, fixture))).details).toBeNull();
  });
});

describe('a member with the permission', () => {
  it.each(toPermissionRows(getSufficientSets))(
    'gets 200 from %s with only %j',
    async (_name, permissions, example) => {
      const targetFixture = await selectFixture(server, example, fixture);
      const { api } = await createMemberFixture(server, targetFixture.business, permissions);

      expect((await sendExample(api, example, targetFixture)).status).toBe(200);
    },
  );

  it('reads a charge with its payer', async () => {
    const { api } = await createMemberFixture(server, fixture.business, ['charge']);

    const { details } = await requireBody(sendExample(api, chargeExample, fixture));

    expect(details.customer.name).toBe('Sam Ortiz');
  });
});

describe('the owner', () => {
  const ownerOnlyExamples = restrictedExamples.filter(
    (example) => getSufficientSets(example).length === 0,
  );

  it.each(toTestRows(ownerOnlyExamples))('gets 200 from %s', async (_name, example) => {
    const targetFixture = await selectFixture(server, example, fixture);

    expect((await sendExample(targetFixture.owner.api, example, targetFixture)).status).toBe(200);
  });
});
