import { deleteShareLink, postShareLink } from '@gable/mobile/src/services/api/sharesApi';
import { describe, expect, it } from 'vitest';

import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();

describe.each(transports)('%s', async (_name, transport) => {
  const { user, home } = await createOwnerWithHome(transport);
  const createProject = () => home.createRecord('projects', { title: 'Roof' });

  it('puts the token in a URL of the server', async () => {
    const { url, token } = await postShareLink(user.api, await createProject());

    expect(url).toBe(`${transport.baseUrl}/share/${token}`);
  });

  it('gives concurrent requests the same link', async () => {
    const projectId = await createProject();

    const [firstLink, secondLink] = await Promise.all([
      postShareLink(user.api, projectId),
      postShareLink(user.api, projectId),
    ]);

    expect(secondLink).toEqual(firstLink);
  });

  it('sends a new link through the changes feed', async () => {
    const projectId = await createProject();
    const { nextCursor } = await home.fetchChanges();

    const { token, expiresAt } = await postShareLink(user.api, projectId);

    expect((await home.fetchChanges(nextCursor)).records.projects).toMatchObject([
      { shareToken: token, shareExpires: expiresAt },
    ]);
  });

  it('sends a revocation through the changes feed', async () => {
    const projectId = await createProject();
    await postShareLink(user.api, projectId);
    const { nextCursor } = await home.fetchChanges();

    await deleteShareLink(user.api, projectId);

    expect((await home.fetchChanges(nextCursor)).records.projects).toMatchObject([
      { shareToken: null, shareExpires: null },
    ]);
  });

  it('refuses to share a deleted project', async () => {
    const projectId = await createProject();
    await home.deleteRecord('projects', projectId);

    await expect(postShareLink(user.api, projectId)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a non-member', async () => {
    const nonMember = await TestUser.signUp(transport);

    await expect(postShareLink(nonMember.api, await createProject())).rejects.toMatchObject({
      status: 404,
    });
  });
});
