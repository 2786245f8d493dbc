import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/api-client.js';
import { createUserFixture } from '../support/fixtures.js';
import { createJpegImage, PHOTO } from '../support/photo-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('/me', () => {
  it("returns the caller's own e-mail address", async () => {
    const { api } = await createUserFixture(server, { target: 'own@example.com' });

    expect(await requireBody(api.get('/me'))).toMatchObject({
      email: 'own@example.com',
      phone: null,
    });
  });

  it('stores a name without its stray whitespace', async () => {
    const { api } = await createUserFixture(server);

    expect((await requireBody(api.patch('/me', { name: '  Mara \u00a0 Voss\n' }))).name).toBe(
      'Mara Voss',
    );
  });

  it.each(['   ', 'x'.repeat(101), 'Mara\0'])('refuses the name %j', async (name) => {
    const { api } = await createUserFixture(server);

    expect(await api.patch('/me', { name })).toMatchObject({
      status: 400,
      body: { errors: [{ path: 'name' }] },
    });
  });
});

describe('/me/photo', () => {
  async function uploadPhotoTakenSideways() {
    const { api } = await createUserFixture(server);
    const upload = await createJpegImage(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 43/1 0/1' } })
      .toBuffer();
    const { photoUrl } = await requireBody(api.uploadFile('PUT', '/me/photo', upload));
    return sharp((await api.get(photoUrl)).rawBody).metadata();
  }

  it('removes GPS metadata', async () => {
    expect((await uploadPhotoTakenSideways()).exif).toBeUndefined();
  });

  it('rotates the photo upright', async () => {
    expect(await uploadPhotoTakenSideways()).toMatchObject({ width: 20, height: 40 });
  });

  it('deletes the photo that it replaces', async () => {
    const { api } = await createUserFixture(server);
    const { photoUrl } = await requireBody(api.uploadFile('PUT', '/me/photo', PHOTO));

    await requireBody(api.uploadFile('PUT', '/me/photo', PHOTO));

    expect((await api.get(photoUrl)).status).toBe(404);
  });

  it('removes the photo on request', async () => {
    const { api } = await createUserFixture(server);
    await requireBody(api.uploadFile('PUT', '/me/photo', PHOTO));

    expect((await requireBody(api.delete('/me/photo'))).photoUrl).toBeNull();
  });

  it('refuses a file that is not a photo', async () => {
    const { api } = await createUserFixture(server);

    expect((await api.uploadFile('PUT', '/me/photo', 'plain text')).body.code).toBe(
      'photo_invalid',
    );
  });

  it('refuses a file over 15 MB', async () => {
    const { api } = await createUserFixture(server);

    expect((await api.uploadFile('PUT', '/me/photo', Buffer.alloc(15_000_001))).status).toBe(413);
  });
});
