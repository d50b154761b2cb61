import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { expectRefusal, idsOf, type Agency, type OpenAgency } from './agency';

const newEmail = () => `${randomUUID()}@agency.test`;

export function accountsContract(open: OpenAgency) {
  let agency: Agency;
  let admin: Agency['supervisor'];
  const post = (path, body) => agency.anyone.post(path, body);

  beforeAll(async () => {
    agency = await open();
    admin = await agency.hire('admin');
  });

  it('says that it can serve', async () => {
    expect((await agency.anyone.get('/health')).status).toBe(200);
  });

  it('signs in whatever the letter case and outer spaces of the address', async () => {
    const { id, email, password, orgId } = agency.executive;
    const { data } = await post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
      deviceId: 'phone-1',
      deviceRooted: false,
    });
    expect(data.user).toMatchObject({ id, role: 'executive', active: true });
    expect(data.organisation.id).toBe(orgId);
    expect(JSON.stringify(data)).not.toContain(password);
  });

  it('answers a wrong password and an unknown address alike, with 401', async () => {
    const password = 'not the password';
    const known = await post('/auth/login', { ...admin.login, password });
    const unknown = await post('/auth/login', { email: newEmail(), password });
    expectRefusal(known, 401);
    expect(unknown.data).toEqual(known.data);
  });

  it('answers 400 to a body that cannot be read, and 404 to an unknown route', async () => {
    const garbled = await agency.anyone.post('/auth/login', '{"email":', {
      headers: { 'Content-Type': 'application/json' },
      transformRequest: text => text,
    });
    expectRefusal(garbled, 400);
    expectRefusal(await admin.get('/nowhere'), 404);
  });

  it('answers 401 without a good token, and 403 to the wrong role', async () => {
    expectRefusal(await agency.anyone.get('/cases'), 401);
    expectRefusal(await agency.bearer('stale').get('/cases'), 401);
    expectRefusal(await agency.executive.get('/users'), 403);
    expectRefusal(await agency.supervisor.post('/users', {}), 403);
  });

  it('tells only the right password that an account is deactivated', async () => {
    const leaver = await agency.hire('executive');
    await admin.patch(`/users/${leaver.id}`, { active: false });
    const wrong = { ...leaver.login, password: 'not the password' };
    expectRefusal(await post('/auth/login', wrong), 401);
    expectRefusal(await post('/auth/login', leaver.login), 403);
    expectRefusal(await leaver.get('/cases'), 403);
  });

  it('lets an invited user sign in with a code, once, and set a password', async () => {
    const email = newEmail();
    const details = { name: 'Imran Shah', email, role: 'supervisor' };
    const invited = await admin.post('/users', details);
    expect(invited).toMatchObject({ status: 201, data: details });

    expect((await post('/auth/code/request', { email })).status).toBe(202);
    const code = await agency.codeMailedTo(email);
    const { data } = await post('/auth/code/verify', { email, code });
    expectRefusal(await post('/auth/code/verify', { email, code }), 401);

    const password = 'my very own password';
    const set = await agency
      .bearer(data.accessToken)
      .post('/auth/password', { password });
    expect(set.status).toBe(204);
    expect((await post('/auth/login', { email, password })).status).toBe(200);
  });

  it('does not say whether a code was asked for a known address', async () => {
    const known = await post('/auth/code/request', { email: admin.email });
    const unknown = await post('/auth/code/request', { email: newEmail() });
    expect([unknown.status, unknown.data]).toEqual([202, known.data]);
  });

  it('refuses a new password with 422 when the current one is wrong', async () => {
    const reply = await agency.executive.post('/auth/password', {
      password: 'another long password',
      currentPassword: 'not the password',
    });
    expectRefusal(reply, 422, 'currentPassword');
  });

  it('rotates the refresh token, forgives a lost reply, and ends at logout', async () => {
    const { refreshToken } = await agency.hire('executive');
    await post('/auth/refresh', { refreshToken });
    const { status, data } = await post('/auth/refresh', { refreshToken });
    expect(status).toBe(200);
    expect(data.refreshToken).not.toBe(refreshToken);

    const latest = { refreshToken: data.refreshToken };
    expect((await post('/auth/logout', latest)).status).toBe(204);
    expectRefusal(await post('/auth/refresh', latest), 401);
  });

  it('answers 401 to a token with an old role, which a refresh mends', async () => {
    const { id, refreshToken, get } = await agency.hire('executive');
    const changes = { name: 'Promoted Person', role: 'supervisor' };
    const changed = await admin.patch(`/users/${id}`, changes);
    expect(changed.data).toMatchObject(changes);
    expectRefusal(await get('/users'), 401);

    const { data } = await post('/auth/refresh', { refreshToken });
    const listed = await agency.bearer(data.accessToken).get('/users');
    expect(idsOf(listed.data.users)).toContain(agency.executive.id);
    expect(listed.data.more).toBe(false);
  });

  it('refuses an address in use, and the loss of the last admin', async () => {
    const twin = { name: 'Twin', email: admin.email, role: 'executive' };
    expectRefusal(await admin.post('/users', twin), 422, 'email');
    const self = `/users/${admin.id}`;
    expectRefusal(await admin.patch(self, { active: false }), 422);
    expectRefusal(await admin.patch(self, { role: 'executive' }), 422);
  });
}
