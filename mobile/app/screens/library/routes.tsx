import type { ReactNode } from 'react';

export type LibraryParamList = {
  ProcedureEditor: { procedureId?: string };
  ProductEditor: { productId?: string };
};

export const libraryRoutes: ReactNode = <></>;
