import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Category } from '@yonkoma/domain/connections/schemas';

const POSTS_AUTOMATICALLY = msg({
  message: 'Posts automatically',
  comment: 'Yonkoma posts without the user.',
});

/** In the order that screens list them. */
export const CATEGORIES: {
  category: Category;
  title: MessageDescriptor;
  detail: MessageDescriptor;
}[] = [
  { category: 'social', title: msg`Social feeds`, detail: POSTS_AUTOMATICALLY },
  { category: 'chat', title: msg`Chat announcements`, detail: POSTS_AUTOMATICALLY },
  { category: 'video', title: msg`Video`, detail: POSTS_AUTOMATICALLY },
  {
    category: 'manual',
    title: msg({ message: 'Manual', comment: 'Connections whose posts the user posts by hand' }),
    detail: msg`You post, we prepare the text`,
  },
];
