import type { ComponentType } from 'react';
import type { StaffRole } from '@/domain/core/roles';
import type { RootParams, ScreenProps } from './params';

interface ScreenDefinition<Name extends keyof RootParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** The link to the screen, such as `routines/:routineId`. Other params become its query. */
  path: string;
  /** Makes this a screen of the business workspace, which exists only for this role and above. */
  minimumRole?: StaffRole;
}

/** Requires a screen for every route in `Params`. */
export type ScreenDefinitions<Params> = {
  [Name in keyof Params & keyof RootParams]: ScreenDefinition<Name>;
};
