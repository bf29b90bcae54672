import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from './param-lists';

/** For navigation that no screen starts, such as opening a link. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
