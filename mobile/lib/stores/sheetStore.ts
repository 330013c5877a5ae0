import { create } from 'zustand';

export const useOpenSheets = create<{ sheetCount: number }>(() => ({ sheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheets.setState(({ sheetCount }) => ({ sheetCount: sheetCount + 1 }));
  return () => useOpenSheets.setState(({ sheetCount }) => ({ sheetCount: sheetCount - 1 }));
}
