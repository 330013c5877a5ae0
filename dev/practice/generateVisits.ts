import path from 'node:path';
import { faker } from '@faker-js/faker/locale/en';
import { addMinutes, format } from 'date-fns';
import { convertToCalendarDate } from '../../mobile/lib/domain/dates';
import { REPORT_INCOME_CATEGORY } from '../../mobile/lib/repositories/reconcileVisitRecords';
import type { PhotoKind } from '../../mobile/types/records';
import type { Library } from './generateLibrary';
import { buildRecord, type ApiRecord } from './recordFactory';

const VISIT_NOTES = [
  '',
  'Tolerated well. Slight redness, gone within 20 minutes.',
  'Texture is noticeably smoother than last time.',
  'A little dry around the nose. Suggested a richer night cream.',
];

const PORTRAIT_NAMES = ['a', 'b', 'c'];

interface GeneratedPhoto {
  record: ApiRecord<'photo'>;
  filePath: string;
}

export function getPortraitPath(portraitName: string, stage: 'before' | 'midway' | 'after'): string {
  return path.join(__dirname, 'photos', `portrait-${portraitName}-${stage}.jpg`);
}

export function generateReport(appointment: ApiRecord<'appointment'>): ApiRecord<'visitReport'> {
  const { id, clientId, procedureIds, start, price } = appointment;
  const fields = {
    appointmentId: id,
    clientId,
    date: start,
    procedureIds,
    amountPaid: price,
    paymentMethod: faker.helpers.arrayElement(['card', 'card', 'cash', 'transfer'] as const),
    notes: faker.helpers.arrayElement(VISIT_NOTES),
    incomeDate: convertToCalendarDate(new Date(start)),
  };
  return buildRecord('visitReport', fields, id);
}

export function generateIncome({
  id,
  amountPaid,
  date,
  paymentMethod,
}: ApiRecord<'visitReport'>): ApiRecord<'transaction'> {
  const fields = {
    amount: amountPaid,
    date: convertToCalendarDate(new Date(date)),
    method: paymentMethod,
    reportId: id,
  };
  return buildRecord('transaction', { type: 'income', category: REPORT_INCOME_CATEGORY, note: '', ...fields }, id);
}

export function generateUsages(report: ApiRecord<'visitReport'>, library: Library): ApiRecord<'productUsage'>[] {
  const procedures = library.procedures.filter(({ id }) => report.procedureIds.includes(id));
  const products = library.products.filter(({ id }) => procedures.some(({ productIds }) => productIds.includes(id)));
  return products.map(({ id, name, unit, unitCost }) =>
    buildRecord('productUsage', {
      reportId: report.id,
      productId: id,
      quantity: unit === 'ml' || unit === 'g' ? faker.number.int({ min: 2, max: 5 }) : 1,
      batch: `${name.slice(0, 2).toUpperCase()}-${format(report.date, 'yyQQ')}`,
      unit,
      unitCost,
    }),
  );
}

/** A course of treatment: the first visit's before and after, and the last visit's. `reports` is chronological. */
export function generatePhotos(reports: ApiRecord<'visitReport'>[], clientIndex: number): GeneratedPhoto[] {
  const [firstReport] = reports;
  const lastReport = reports.at(-1);
  if (!firstReport || !lastReport) return [];
  const portraitName = PORTRAIT_NAMES[clientIndex % PORTRAIT_NAMES.length] ?? '';

  function buildPhoto(
    report: ApiRecord<'visitReport'>,
    kind: PhotoKind,
    stage: 'before' | 'midway' | 'after',
  ): GeneratedPhoto {
    const takenAt = addMinutes(report.date, kind === 'after' ? 30 : 0).toISOString();
    const fields = {
      reportId: report.id,
      clientId: report.clientId,
      kind,
      zone: 'Cheeks',
      takenAt,
      width: 900,
      height: 1200,
    };
    return { record: buildRecord('photo', fields), filePath: getPortraitPath(portraitName, stage) };
  }

  return [
    buildPhoto(firstReport, 'before', 'before'),
    buildPhoto(firstReport, 'after', 'midway'),
    buildPhoto(lastReport, 'before', 'midway'),
    buildPhoto(lastReport, 'after', 'after'),
  ];
}
