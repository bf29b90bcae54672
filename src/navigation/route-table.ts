import type { ComponentType } from 'react';

/** `account` is signed in with no workspace selected; the demo is always at `workspace`. */
export type SessionStage = 'signed_out' | 'account' | 'workspace';

export interface RouteDefinition {
  /** Its props are `ScreenProps<Name>`, or `TabProps<Name>` for a tab. */
  component: ComponentType<never>;
  presentation?: 'modal' | 'fullScreenModal';
  /** The stages in which the screen exists; only `workspace` by default. */
  stages?: SessionStage[];
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
