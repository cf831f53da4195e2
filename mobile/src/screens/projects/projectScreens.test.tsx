import {
  fillField,
  openPicker,
  openTab,
  pickDate,
  pressButton,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { addDays, mergeChanges, toCalendarDate } from '@gable/domain';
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

describe('a project added from an item', () => {
  async function addFurnaceProject() {
    const phone = await createPhoneWithHome();
    await phone.home.createRecord('items', { name: 'Furnace' });
    await renderApp(phone);
    await openTab('Items');
    await pressButton(/Furnace/);
    await pressButton('Add project');
    await fillField('Title', 'Replace blower');
    await pressButton('Save project');
  }

  it('opens after saving, ready to share', async () => {
    await addFurnaceProject();

    expect(await screen.findByRole('button', { name: 'Share with pro' })).toBeOnTheScreen();
  });

  it('is listed on that item', async () => {
    await addFurnaceProject();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Replace blower/ })).toBeOnTheScreen();
  });
});

it('shows only the projects of the next 7 days on the Dashboard', async () => {
  const phone = await createPhoneWithHome();
  for (const dayOffset of [-1, 0, 7, 8]) {
    await phone.home.createRecord('projects', {
      title: `Visit ${dayOffset}`,
      scheduledDate: addDays(toCalendarDate(new Date()), dayOffset),
    });
  }

  await renderApp(phone);

  const titles = await screen.findAllByText(/^Visit/);
  expect(titles.map((title) => title.props.children)).toEqual(['Visit 0', 'Visit 7']);
});

describe('logging the service of a done project', () => {
  async function logProjectService() {
    const phone = await createPhoneWithHome();
    const { home } = phone;
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    const contractorId = await home.createRecord('contractors', { name: 'Dane Heating' });
    await home.createRecord('projects', {
      ...PLAN,
      title: 'Replace blower',
      itemIds: [itemId],
      contractorId,
    });
    await renderApp(phone);
    await openTab('More');
    await pressButton(/Projects/);
    await pressButton(/Replace blower/);
    await pressButton('Mark done');
    await pressButton('Log service');
    await pressButton('Save service');
  }

  it('copies the title, date, estimate, item and contractor', async () => {
    await logProjectService();

    await pressButton(/Replace blower/);

    for (const text of [/^Oct(ober)? 28, 2025$/, /^\$860\.00$/, 'Furnace', 'Dane Heating']) {
      expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
    }
  });

  it('is offered once', async () => {
    await logProjectService();

    await screen.findByText('1 service record');
    expect(screen.queryByRole('button', { name: 'Log service' })).not.toBeOnTheScreen();
  });

  it('leaves one job on the contractor', async () => {
    await logProjectService();

    await pressButton(/^Dane Heating/);

    await screen.findByText('Jobs done');
    expect(screen.queryByText('Done')).not.toBeOnTheScreen();
  });
});

describe('the status', () => {
  it('explains what a draft needs to be marked done', async () => {
    await openProject({ scheduledDate: '2025-10-28' });

    expect(await screen.findByText(/once it has an estimate and a date/)).toBeOnTheScreen();
  });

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
