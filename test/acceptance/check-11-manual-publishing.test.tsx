import { screen, waitFor } from '@testing-library/react-native';

import { createDemoTeam } from '../support/demo-team';
import { createScheduledVersion } from '../support/fixtures';
import { getVersion, MINUTES_UNTIL_DUE } from '../support/publishing';
import { uploadDemoPhoto } from '../support/picked-media';
import { fillField, pressButton, renderApp } from '../support/render-app';

const MINUTES_PER_DAY = 24 * 60;
const TEXT = 'Saturday smells like butter. #CroissantSaturdays';

async function openQueue({ elapsedMinutes = MINUTES_UNTIL_DUE, demoRole = 'editor' } = {}) {
  const team = await createDemoTeam();
  const version = await createScheduledVersion(team, { text: TEXT });
  team.clock.advance(elapsedMinutes);
  const app = await renderApp({ services: team.services, demoRole });
  await app.navigate('Tabs', { screen: 'Publish', params: { tab: 'queue' } });
  return { team, version, state: team.services.state };
}

/** The app has its own copy of the demo's records, so they are read again from storage. */
async function readStoredVersion({ services }, version) {
  return getVersion(await createDemoTeam({ services }), version);
}

test('acceptance check 11: Copy and "I posted it" publish a manual post that is due', async () => {
  const { team, version, state } = await openQueue();

  await pressButton('Mark done');
  await pressButton('Copy');
  await pressButton('I posted it');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(state.clipboard).toBe(TEXT);
  expect(await readStoredVersion(team, version)).toMatchObject({ status: 'published' });
});

test('a post link that is no web address is refused beside its field', async () => {
  await openQueue();
  await pressButton('Mark done');

  await fillField('Post link', 'my post');
  await pressButton('I posted it');

  expect(await screen.findByText('Enter a link that starts with https://')).toBeOnTheScreen();
});

test('Share skips an upload that has expired', async () => {
  const team = await createDemoTeam();
  const expiringAsset = await uploadDemoPhoto(team);
  team.clock.advance(179 * MINUTES_PER_DAY);
  const asset = await uploadDemoPhoto(team);
  await createScheduledVersion(team, { assetIds: [expiringAsset.id, asset.id] });
  team.clock.advance(2 * MINUTES_PER_DAY);
  const app = await renderApp({ services: team.services, demoRole: 'editor' });
  await app.navigate('Tabs', { screen: 'Publish', params: { tab: 'queue' } });

  await pressButton('Mark done');
  await pressButton('Share to app');

  await waitFor(() =>
    expect(team.services.state.sharedItems).toMatchObject([{ fileName: `${asset.id}.jpeg` }]),
  );
});

test('a viewer sees a due post without its button', async () => {
  await openQueue({ demoRole: 'viewer' });

  expect(await screen.findByText(/^Post by hand, due /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

test('the demo schedules a local reminder once notifications are on', async () => {
  const { version, state } = await openQueue({ elapsedMinutes: 0 });

  await pressButton('Turn on');

  await waitFor(() =>
    expect(state.reminders).toMatchObject([
      { at: version.scheduledAt, link: `yonkoma://version/${version.id}` },
    ]),
  );
});

test('resuming a pause asks what to do with the posts that fell due', async () => {
  const { team, version } = await openQueue({ elapsedMinutes: 0, demoRole: 'owner' });
  await pressButton('Pause publishing');
  await screen.findAllByText(/Publishing is paused/);
  team.clock.advance(MINUTES_UNTIL_DUE);

  await pressButton('Resume');
  await pressButton(/^Resume and unschedule/);

  expect(await screen.findByText('Nothing in the queue')).toBeOnTheScreen();
  expect(await readStoredVersion(team, version)).toMatchObject({ status: 'approved' });
});
