import { expect, it } from 'vitest';
import { countStatuses } from '../support/count-statuses.js';
import { createPhotoFixture, uploadBusinessPhoto } from '../support/discovery-fixtures.js';
import { createBusinessFixture } from '../support/fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('serves an uploaded photo as WebP', async () => {
  const business = await createBusinessFixture(server);

  const { fullUrl } = await createPhotoFixture(business);

  expect(await business.owner.api.get(fullUrl)).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/webp' },
  });
});

it('adds one photo when an upload is repeated with its id', async () => {
  const business = await createBusinessFixture(server);
  const photo = await createPhotoFixture(business);
  const { rawBody } = await business.owner.api.get(photo.fullUrl);

  const { body } = await business.owner.api.uploadFile(
    'POST',
    `/businesses/${business.id}/photos?id=${photo.id}`,
    rawBody,
  );

  expect(body.photos).toEqual([photo]);
});

it("refuses the id of another business's photo", async () => {
  const photo = await createPhotoFixture(await createBusinessFixture(server));
  const { id, owner } = await createBusinessFixture(server);
  const { rawBody } = await owner.api.get(photo.fullUrl);

  const { body } = await owner.api.uploadFile(
    'POST',
    `/businesses/${id}/photos?id=${photo.id}`,
    rawBody,
  );

  expect(body.code).toBe('id_conflict');
});

it('refuses a file that is not an image', async () => {
  const { id, owner } = await createBusinessFixture(server);

  const { body } = await owner.api.uploadFile('POST', `/businesses/${id}/photos`, 'plain text');

  expect(body.code).toBe('photo_invalid');
});

it('stops at 10 photos under concurrent uploads', async () => {
  const business = await createBusinessFixture(server);

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => uploadBusinessPhoto(business)),
  );

  expect(countStatuses(responses)).toEqual({ 200: 10, 422: 2 });
});

it('reorders the gallery', async () => {
  const business = await createBusinessFixture(server);
  const first = await createPhotoFixture(business);
  const second = await createPhotoFixture(business);

  const { body } = await business.owner.api.put(`/businesses/${business.id}/photos/order`, {
    photoIds: [second.id, first.id],
  });

  expect(body.photos).toEqual([second, first]);
});

it('deletes a photo with its image', async () => {
  const business = await createBusinessFixture(server);
  const photo = await createPhotoFixture(business);

  const { body } = await business.owner.api.delete(`/businesses/${business.id}/photos/${photo.id}`);

  expect(body.photos).toEqual([]);
  expect((await business.owner.api.get(photo.fullUrl)).status).toBe(404);
});

it("returns 404 when deleting another business's photo", async () => {
  const photo = await createPhotoFixture(await createBusinessFixture(server));
  const { id, owner } = await createBusinessFixture(server);

  expect((await owner.api.delete(`/businesses/${id}/photos/${photo.id}`)).status).toBe(404);
});
