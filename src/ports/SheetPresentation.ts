import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';

/** Defines how the root stack presents its sheet routes. */
export interface SheetPresentation {
  getScreenOptions(backgroundColor: string): NativeStackNavigationOptions;
  /** Wraps the content of each sheet route. */
  Frame: ComponentType<PropsWithChildren>;
}
