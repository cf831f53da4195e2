import {
  fillField,
  openPicker,
  openTab,
  pickDate,
  pressButton,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { mergeChanges } from '@gable/domain';
import { describe, expect, it } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';

const PLAN = { estimateCents: 86_000, scheduledDate: '2025-10-28' };

async function openProject(fields = {}) {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('items', { name: 'Furnace' });
  await phone.home.createRecord('projects', { title: 'Replace blower', ...fields });
  await renderApp(phone);
  await openTab('More');
  await pressButton(/Projects/);
  await pressButton(/Replace blower/);
  return phone;
}

async function shareProject() {
  await pressButton('Share with pro');
  await pressButton('Share link');
}

it('links an item', async () => {
  await openProject();
  await pressButton('Edit project');

  await openPicker('Items');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: /Furnace/ }));
  await pressButton('Done');
  await pressButton('Save project');

  expect(await screen.findByText('0 service records')).toBeOnTheScreen();
});

describe('the status', () => {
  it('becomes scheduled with an estimate and a date', async () => {
    await openProject();
    await pressButton(/Add estimate/);

    await fillField('Estimate', '860');
    await pickDate('Scheduled date', '2025-10-28');
    await pressButton('Save project');

    expect(await screen.findByLabelText('Status: Scheduled')).toBeOnTheScreen();
  });

  it('cannot be closed before it is scheduled', async () => {
    await openProject({ estimateCents: 86_000 });

    expect(await screen.findByLabelText('Status: Estimated')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Mark done|Cancel project/ }),
    ).not.toBeOnTheScreen();
  });

  it('becomes cancelled', async () => {
    await openProject(PLAN);

    await pressButton('Cancel project');

    expect(await screen.findByLabelText('Status: Cancelled')).toBeOnTheScreen();
  });

  it('returns from done with Undo', async () => {
    await openProject(PLAN);
    await pressButton('Mark done');
    await screen.findByLabelText('Status: Done');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Status: Scheduled')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('acceptance 7: opens the share sheet with the project’s link', async () => {
    const { home, services } = await openProject();

    await shareProject();

    await screen.findByText(/^Active until/);
    const [{ shareToken }] = await home.fetchRecords('projects');
    expect(services.sharing.shareLink).toHaveBeenCalledWith(
      `https://gable.test/share/${shareToken}`,
    );
  });

  it('acceptance 8: shows a link older than 30 days as expired', async () => {
    const { api, home } = await openProject();
    const homeState = await home.fetchState();
    const [project] = await home.fetchRecords('projects');
    const expiredProject = {
      ...project,
      revision: homeState.home.revision + 1,
      shareToken: 'token',
      shareExpires: '2025-03-15T12:00:00.000Z',
    };

    api.state.commitHome(mergeChanges(homeState, { records: { projects: [expiredProject] } }));

    expect(await screen.findByText(/^Expired Mar 1[56], 2025/)).toBeOnTheScreen();
  });

  it('creates no link until the user confirms', async () => {
    const { home } = await openProject();

    await pressButton('Share with pro');
    await pressButton('Cancel');

    expect(await home.fetchRecords('projects')).toMatchObject([{ shareToken: null }]);
  });

  it('revokes the link', async () => {
    const { home } = await openProject();
    await shareProject();

    await pressButton('Revoke');
    await pressButton('Revoke link');

    await waitForServerRecords(home, 'projects', [{ shareToken: null }]);
  });

  it('says that it needs a connection', async () => {
    const phone = await openProject();
    await setOnline(phone, false);

    await shareProject();

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });
});
