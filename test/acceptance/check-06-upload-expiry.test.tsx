import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createDemoTeam } from '../support/demo-team';
import { uploadDemoPhoto } from '../support/picked-media';
import { renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';
import { uploadSamplePhoto } from '../support/upload-sample-photo';

const MINUTES_IN_181_DAYS = 181 * 24 * 60;

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

test('acceptance check 6: an upload from 181 days ago shows Expired and its file is removed', async () => {
  const team = await server.createTeam();
  await uploadSamplePhoto(server, team);
  const directory = join(await server.invoke('mediaDirectory'), team.workspaceId);
  expect(readdirSync(directory)).toHaveLength(1);
  await server.advanceClock(MINUTES_IN_181_DAYS);

  const app = await renderApp({ server, user: team.editor, workspaceId: team.workspaceId });
  await app.navigate('Library');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(readdirSync(directory)).toEqual([]);
});

test('acceptance check 6: in the demo, opening the Library removes the expired file', async () => {
  const team = await createDemoTeam();
  const { mediaFiles } = team.services.state;
  await uploadDemoPhoto(team);
  team.clock.advance(MINUTES_IN_181_DAYS);
  expect(mediaFiles.size).toBe(2);

  const app = await renderApp({ services: team.services, demoRole: 'owner' });
  await app.navigate('Library');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(mediaFiles.size).toBe(0);
});
