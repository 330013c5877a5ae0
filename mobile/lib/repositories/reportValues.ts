import { pickChangedFields } from '../database/changedFields';
import type { FieldValues } from '../database/timestampRules';
import type { ReportValues } from '../domain/reportDraft';
import type { Visit } from './visitReports';

export function extractReportValues({ report, usages, photos }: Visit): ReportValues {
  const { date, procedureIds, amountPaid, paymentMethod, notes } = report;
  return {
    date,
    procedureIds,
    amountPaid,
    paymentMethod,
    notes,
    usages: usages.map(({ id, productId, quantity, batch, unit, unitCost }) => {
      return { id, productId, quantity, batch, unit, unitCost };
    }),
    photos: photos.map(({ id, kind, zone, takenAt, width, height, localUri }) => {
      return { id, kind, zone, takenAt: takenAt === date ? null : takenAt, width, height, localUri };
    }),
  };
}

function pickChanges(edited: object, initial: object | undefined): FieldValues {
  return pickChangedFields({ ...edited }, { ...initial });
}

function mergeItems<Item extends { id: string }>(initial: Item[], edited: Item[], saved: Item[]): Item[] {
  const itemsById = new Map(saved.map((item) => [item.id, item]));
  for (const { id } of initial) {
    if (!edited.some((item) => item.id === id)) itemsById.delete(id);
  }
  for (const item of edited) {
    const initialItem = initial.find(({ id }) => id === item.id);
    const changes = pickChanges(item, initialItem);
    if (Object.keys(changes).length > 0) itemsById.set(item.id, { ...(itemsById.get(item.id) ?? item), ...changes });
  }
  return [...itemsById.values()];
}

/**
 * A three-way merge: applies the difference between `initial` and `edited` to `saved`, which another device may have
 * changed since the draft began. A usage or photo that was deleted there but edited here is kept.
 */
export function mergeReportValues(initial: ReportValues, edited: ReportValues, saved: ReportValues): ReportValues {
  return {
    ...saved,
    ...pickChanges(edited, initial),
    usages: mergeItems(initial.usages, edited.usages, saved.usages),
    photos: mergeItems(initial.photos, edited.photos, saved.photos),
  };
}
