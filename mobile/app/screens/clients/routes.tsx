import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { ClientCardScreen } from './ClientCardScreen';
import { ClientEditorScreen } from './ClientEditorScreen';
import { ClientGalleryScreen } from './ClientGalleryScreen';

export type ClientParamList = {
  /** `savedReportId` is set when the card opens after that report was saved. */
  ClientCard: { clientId: string; savedReportId?: string };
  ClientEditor: { clientId?: string };
  ClientGallery: { clientId: string };
};

export const clientRoutes: ReactNode = (
  <>
    <Stack.Screen name="ClientCard" component={ClientCardScreen} />
    <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
    <Stack.Screen name="ClientGallery" component={ClientGalleryScreen} />
  </>
);
