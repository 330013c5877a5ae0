import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { BatchClientsScreen } from './BatchClientsScreen';
import { ProcedureEditorScreen } from './ProcedureEditorScreen';
import { ProductBatchesScreen } from './ProductBatchesScreen';
import { ProductEditorScreen } from './ProductEditorScreen';

export type LibraryParamList = {
  ProcedureEditor: { procedureId?: string };
  ProductEditor: { productId?: string };
  ProductBatches: { productId: string };
  /** `batchId` is the normalized batch number, and `batch` the displayed one. */
  BatchClients: { productId: string; batchId: string; batch: string | null };
};

export const libraryRoutes: ReactNode = (
  <>
    <Stack.Screen name="ProcedureEditor" component={ProcedureEditorScreen} />
    <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
    <Stack.Screen name="ProductBatches" component={ProductBatchesScreen} />
    <Stack.Screen name="BatchClients" component={BatchClientsScreen} />
  </>
);
