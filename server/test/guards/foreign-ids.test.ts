import { expect, it } from 'vitest';
import {
  createClient,
  type Example,
  EXAMPLES,
  getCaller,
  getFieldValue,
  replaceFieldValue,
  sendRequest,
  toTestRows,
} from '../catalog/examples.js';
import { useSharedFixture } from '../catalog/fixture-source.js';
import { listInputFields } from '../catalog/openapi-operations.js';
import { getTableChecksums } from '../support/table-search.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const fixture = useSharedFixture(server);
const foreignFixture = useSharedFixture(server);

/** Ids that belong to nobody: any user may open a business, scan a charge or load a photo. */
const PUBLIC_ID_NAMES: Record<string, string | undefined> = {
  getBusiness: 'businessId',
  listReviews: 'businessId',
  addFavourite: 'businessId',
  removeFavourite: 'businessId',
  deleteReview: 'businessId',
  saveReview: 'businessId',
  getCharge: 'chargeId',
  payCharge: 'chargeId',
  getPhoto: 'photoId',
};

/** Omits `body.id`, which names the record that the request creates. */
function listReferenceFields({ operation }: Example) {
  return listInputFields(operation).filter(
    ({ keys: [, name], schema }) =>
      schema.format === 'uuid' && name !== 'id' && name !== PUBLIC_ID_NAMES[operation.operationId],
  );
}

/** Returns one request for each id of the example, with that id taken from the other fixture. */
function buildForeignRequests(example: Example) {
  const request = example.buildRequest(fixture);
  const foreignRequest = example.buildRequest(foreignFixture);
  return listReferenceFields(example)
    .filter(({ keys }) => getFieldValue(request, keys) !== undefined)
    .map(({ keys }) => ({
      fieldName: keys.join('.'),
      request: replaceFieldValue(request, keys, getFieldValue(foreignRequest, keys)),
    }));
}

const referencingExamples = EXAMPLES.filter((example) => listReferenceFields(example).length > 0);

it.each(toTestRows(referencingExamples))(
  "%s gives 404 and changes nothing for another business's or customer's id",
  async (_name, example) => {
    const client = createClient(server, getCaller(example, fixture));
    const expectedChecksums = await getTableChecksums(server);

    const results: { fieldName: string; status: number }[] = [];
    for (const { fieldName, request } of buildForeignRequests(example)) {
      results.push({
        fieldName,
        status: (await sendRequest(client, example.operation, request)).status,
      });
    }

    expect(results.filter(({ status }) => status !== 404)).toEqual([]);
    expect(await getTableChecksums(server)).toEqual(expectedChecksums);
  },
);

const CREATED_ID_NAMES = {
  createBusiness: 'businessId',
  createService: 'serviceId',
  createBooking: 'bookingId',
  createCharge: 'chargeId',
  createContact: 'contactId',
  createClientNote: 'noteId',
  createTimeOff: 'timeOffId',
  addTeamMember: 'staffId',
  createClosure: 'closureId',
};

const creatingExamples = EXAMPLES.filter(({ operation }) =>
  listInputFields(operation).some(({ keys }) => keys.join('.') === 'body.id'),
);

it.each(toTestRows(creatingExamples))(
  "%s is refused and changes nothing when its id is that of another business's record",
  async (_name, example) => {
    const foreignId = foreignFixture.ids[CREATED_ID_NAMES[example.operation.operationId]];
    const request = replaceFieldValue(example.buildRequest(fixture), ['body', 'id'], foreignId);
    const expectedChecksums = await getTableChecksums(server);

    const { body } = await sendRequest(
      createClient(server, getCaller(example, fixture)),
      example.operation,
      request,
    );

    expect(body.code).toMatch(/^(id_conflict|not_found)$/);
    expect(await getTableChecksums(server)).toEqual(expectedChecksums);
  },
);
