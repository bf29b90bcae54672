import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';

import { createDemoTeam } from '../../../test/support/demo-team';
import {
  createConnection,
  createDraftVersion,
  createSubmittedVersion,
} from '../../../test/support/fixtures';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';

let team;
beforeEach(async () => {
  team = await createDemoTeam();
});

async function openEditor(demoRole, { id }) {
  const app = await renderApp({ services: team.services, demoRole });
  await app.navigate('VersionEditor', { versionId: id });
  await screen.findByRole('tab', { name: 'Preview' });
  return app;
}

function selectTab(name) {
  return act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

function editText({ id, revision }, text) {
  const body = { text, baseRevision: revision, updatedAt: team.clock.now() };
  return team.editor.client.versions.update({ params: { id }, body });
}

function requestChanges({ id, revision }) {
  const body = { decision: 'changes_requested', revision };
  return team.approver.client.versions.decide({ params: { id }, body });
}

async function createDraftWithImage(connectionBody) {
  const { client } = team.owner;
  const params = { id: team.workspaceId };
  const connection = await client.connections.createSimulated({ params, body: connectionBody });
  const asset = await client.assets.addLink({
    params,
    body: { sourceUrl: 'https://example.com/cup.jpg' },
  });
  return createDraftVersion(team, { connectionId: connection.id, assetIds: [asset.id] });
}

describe('writing', () => {
  test('re-renders only the text field, counter and checks on a keystroke', async () => {
    await openEditor('editor', await createDraftVersion(team));
    await selectTab('Preview');
    await selectTab('Write');
    const field = screen.getByLabelText('Post text');
    const elements = screen.root.findAll((element) => typeof element.type === 'string');
    const propsBefore = elements.map((element) => element.props);

    fireEvent.changeText(field, 'Winter Ember is back!');

    const expectedRoots = [
      field,
      screen.getByTestId('character-counter'),
      screen.getByTestId('pre-publish-check'),
    ];
    const findRoot = (element) =>
      element && (expectedRoots.includes(element) ? element : findRoot(element.parent));
    const rootIndexes = elements
      .filter((element, index) => element.props !== propsBefore[index])
      .map((element) => expectedRoots.indexOf(findRoot(element)));
    expect(new Set(rootIndexes)).toEqual(new Set([0, 1, 2]));
  });

  test('keeps text and alt text through a change of tab and a restart', async () => {
    const version = await createDraftWithImage({ network: 'feed_a', displayName: 'Emberlark' });
    const app = await openEditor('editor', version);
    await fillField('Post text', 'Toffee and dark cherry');
    await pressButton('Edit: Some media has no alt text.');
    fireEvent.changeText(await screen.findByHintText(/^Describe it/), 'A red cup');
    await pressButton('Done');
    await selectTab('Preview');

    await app.restart();
    await app.navigate('VersionEditor', { versionId: version.id });

    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('Toffee and dark cherry');
    await pressButton(/^Media 1 of 1/);
    expect(await screen.findByLabelText('Alt text')).toHaveDisplayValue('A red cup');
  });

  test('shows the last keystroke after going back and reopening', async () => {
    const version = await createDraftVersion(team);
    const app = await openEditor('editor', version);
    await fillField('Post text', 'Last words');
    await pressButton('Back');
    await app.navigate('VersionEditor', { versionId: version.id });
    expect(await screen.findByDisplayValue('Last words')).toBeOnTheScreen();
  });

  test('submits the text typed just before', async () => {
    await openEditor('owner', await createDraftVersion(team));
    await fillField('Post text', 'Final text');
    await pressButton('Submit for review');
    await screen.findByLabelText('Status: In review');
    await pressButton('More actions');
    await pressButton('History');
    expect(await screen.findByText('Current text')).toBeOnTheScreen();
  });

  test('leads from a request for changes without a note to the comments', async () => {
    await openEditor('editor', await requestChanges(await createSubmittedVersion(team)));
    await pressButton('Comments');
    expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('clears a finding with its fix', async () => {
    await openEditor(
      'editor',
      await createDraftWithImage({ network: 'twitch_chat', displayName: 'Chat' }),
    );
    await pressButton('Remove: This network takes text only.');
    expect(screen.queryByText('This network takes text only.')).toBeNull();
  });

  test('restores the text of an earlier submission', async () => {
    const version = await createSubmittedVersion(team, { text: 'First wording' });
    await editText(await requestChanges(version), 'Second wording');
    await openEditor('editor', version);
    await pressButton('More actions');
    await pressButton('History');
    await pressButton(/^Submitted for review/);
    await pressButton('Restore');
    await pressButton('Replace');
    await screen.findByText('Current text');
    await pressButton('Back');
    expect(await screen.findByDisplayValue('First wording')).toBeOnTheScreen();
  });

  test('lists the draft that a restore replaced', async () => {
    const version = await createSubmittedVersion(team, { text: 'First wording' });
    await editText(await requestChanges(version), 'Second wording');
    const app = await renderApp({ services: team.services, demoRole: 'editor' });
    await app.navigate('VersionHistory', { versionId: version.id });
    await pressButton(/^Submitted for review/);
    await pressButton('Restore');
    await pressButton('Replace');
    await screen.findByText('Replaced by another edit');
    expect(screen.getByText('Second wording')).toBeOnTheScreen();
  });
});

describe('reviewing', () => {
  test('shows a viewer the text and no way to change or comment on it', async () => {
    await openEditor('viewer', await createSubmittedVersion(team));
    expect(await screen.findByText('Winter Ember is back.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Post text|Add a comment|Approve)$/)).toBeNull();
  });

  test('shows an approver the words changed since the last decision', async () => {
    const version = await createSubmittedVersion(team, { text: 'Back on Saturday' });
    await editText(await requestChanges(version), 'Back on Friday');
    await team.editor.client.versions.submit({ params: { id: version.id } });
    await openEditor('approver', version);
    expect(await screen.findByLabelText(/Removed: Saturday\. Added: Friday\./)).toBeOnTheScreen();
  });

  test('shows the note of a request for changes in the thread', async () => {
    await openEditor('approver', await createSubmittedVersion(team));
    await pressButton('Request changes');
    await fillField('What should change?', 'Name the price');
    await pressButton('Send request');
    await screen.findByLabelText('Status: Changes requested');
    await selectTab('Comments');
    expect(await screen.findByText('Name the price')).toBeOnTheScreen();
  });

  test('completes a mention in a comment', async () => {
    await openEditor('approver', await createSubmittedVersion(team));
    await fillField('Add a comment', 'Over to @');
    await pressButton(/^Editor/);
    await pressButton('Send comment');
    expect(await screen.findByText(/^@Editor[^@]*$/)).toBeOnTheScreen();
  });

  test('shows the newest comment of a thread that is longer than a page', async () => {
    const version = await createSubmittedVersion(team);
    for (let index = 0; index <= MAX_PAGE_SIZE; index += 1) {
      const body = { body: `Comment ${index}` };
      await team.approver.client.comments.create({ params: { id: version.id }, body });
      team.clock.advance(1);
    }
    await openEditor('approver', version);
    expect(await screen.findByText(`Comment ${MAX_PAGE_SIZE}`)).toBeOnTheScreen();
  });

  test('resolves a comment', async () => {
    const version = await createSubmittedVersion(team);
    await team.approver.client.comments.create({
      params: { id: version.id },
      body: { body: 'Why?' },
    });
    await openEditor('approver', version);
    await pressButton('Resolve');
    expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  });

  test('re-renders no other comment when one is resolved', async () => {
    const version = await createSubmittedVersion(team);
    for (const body of ['Why?', 'When?']) {
      await team.approver.client.comments.create({ params: { id: version.id }, body: { body } });
      team.clock.advance(1);
    }
    await openEditor('approver', version);
    // Mention suggestions show once the members, which each comment takes, have loaded.
    await fillField('Add a comment', '@');
    await screen.findByRole('button', { name: /^Editor/ });
    const propsBefore = (await screen.findByText('Why?')).props;

    await pressButton('Resolve');
    await screen.findByText('Resolved');
    expect(screen.getByText('Why?').props).toBe(propsBefore);
  });

  test('approves only the selected versions from the inbox', async () => {
    const connectionId = (await createConnection(team)).id;
    for (const name of ['Winter', 'Spring', 'Summer']) {
      await createSubmittedVersion(team, { name, connectionId });
    }
    const app = await renderApp({ services: team.services, demoRole: 'approver' });
    await app.navigate('Tabs', { screen: 'Publish', params: { tab: 'review' } });
    await pressButton('Select');
    await pressButton('Select all');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Spring/ }));
    await pressButton('Approve (2)');

    await waitFor(() =>
      expect(screen.getAllByLabelText(/, Newsletter, In review/)).toHaveLength(1),
    );
    expect(screen.getByLabelText(/^Spring, Newsletter, In review/)).toBeOnTheScreen();
  });
});
