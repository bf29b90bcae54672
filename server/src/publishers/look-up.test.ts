import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { expect, test } from 'vitest';

import { findRecentPost } from './look-up';

const getTimeAgo = (minutes) => addMilliseconds(new Date().toISOString(), -minutes * MINUTE_MS);
const createPost = (text, minutesAgo) => ({ text, createdAt: getTimeAgo(minutesAgo) });

function findOurs(posts, serverTime = getTimeAgo(0)) {
  const headers = new Headers({ date: new Date(serverTime).toUTCString() });
  return findRecentPost({
    claimPost: async () => true,
    since: getTimeAgo(5),
    pageSize: 2,
    readPage: async ({ length }) => ({
      status: 200,
      headers,
      body: posts.slice(length, length + 2),
    }),
    isMatch: ({ text }) => text === 'ours',
  });
}

test('finds a post on a later page', async () => {
  const posts = [createPost('a', 1), createPost('b', 2), createPost('ours', 4)];
  expect(await findOurs(posts)).toBe(posts[2]);
});

test('ignores the same text from before the attempt', async () => {
  expect(await findOurs([createPost('ours', 10)])).toBeNull();
});

test('allows for a server whose clock is behind', async () => {
  expect(await findOurs([createPost('ours', 14)], getTimeAgo(10))).not.toBeNull();
});

test('does not call a post absent when there are too many to search', async () => {
  const posts = Array.from({ length: 100 }, () => createPost('other', 1));
  await expect(findOurs(posts)).rejects.toMatchObject({ code: 'outcome_unknown' });
});
