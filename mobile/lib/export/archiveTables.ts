import { lightFormat } from 'date-fns';
import { mapInChunks } from '../../utils/chunks';
import { STATUS_LABELS } from '../domain/appointmentStatus';
import { buildCatalog, findActiveItems, formatItemName, formatItemNames } from '../domain/catalog';
import { SKIN_TYPE_LABELS } from '../domain/clientLabels';
import { sortByName } from '../domain/collation';
import { formatDecimalInput, type DecimalSeparator } from '../domain/decimalText';
import { TRANSACTION_TYPE_LABELS } from '../domain/finance';
import { PAYMENT_METHOD_LABELS, PHOTO_KIND_LABELS } from '../domain/labels';
import { createClientNameLookup, type ArchiveRecords } from './archivePhotos';
import { formatCsv, type CsvValue } from './csv';

/** The function that gives a column's value, by the column's header. */
type Columns<Item> = Record<string, (item: Item) => CsvValue>;

/** Builds one file's content on demand, so that only one is in memory. */
type CsvBuilder = () => Promise<string>;

/** Local time, in a format that spreadsheets read as a date. */
function formatInstant(instant: string | undefined): string | null {
  return instant ? lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm') : null;
}

/** "1.125" could be read as 1125, and "1.1250" cannot. */
function formatUnambiguousDecimal(value: number | null, decimalSeparator: DecimalSeparator): string {
  return formatDecimalInput(value, decimalSeparator).replace(/[.,]\d{3}$/, '$&0');
}

function sortByTime<Item>(items: Item[], timeField: keyof Item): Item[] {
  return [...items].sort((item, otherItem) => {
    if (item[timeField] === otherItem[timeField]) return 0;
    return item[timeField] < otherItem[timeField] ? -1 : 1;
  });
}

/** The archive's CSV files by name. The importer recognizes every header of the first three. */
export function listCsvBuilders(
  records: ArchiveRecords,
  decimalSeparator: DecimalSeparator,
): Record<string, CsvBuilder> {
  const procedures = buildCatalog(records.procedure);
  const products = buildCatalog(records.product);
  const reportsById = new Map(records.visitReport.map((report) => [report.id, report]));
  const getClientName = createClientNameLookup(records);
  const getReportClientName = (reportId: string | null): string =>
    getClientName(reportsById.get(reportId ?? '')?.clientId ?? '');

  function createBuilder<Item extends { id: string }>(items: Item[], columns: Columns<Item>): CsvBuilder {
    return async () => {
      const getters = Object.values(columns);
      const rows = await mapInChunks(items, (item) => [...getters.map((getValue) => getValue(item)), item.id]);
      return formatCsv([...Object.keys(columns), 'ID'], rows, decimalSeparator);
    };
  }

  function formatProductLines(productIds: string[]): string {
    return findActiveItems(products, productIds)
      .map(({ name }) => name)
      .join('\n');
  }

  return {
    'clients.csv': createBuilder(sortByName(records.client), {
      Name: (client) => client.name,
      Phone: (client) => client.phone,
      'Birth date': (client) => client.birthDate,
      'Skin type': (client) => client.skinType && SKIN_TYPE_LABELS[client.skinType],
      Allergies: (client) => client.allergies,
      Contraindications: (client) => client.contraindications,
      Notes: (client) => client.notes,
      'Photo consent': (client) => client.photoConsentAt,
    }),
    'procedures.csv': createBuilder(procedures.items, {
      Name: (procedure) => procedure.name,
      'Duration (min)': (procedure) => procedure.durationMin,
      Price: (procedure) => procedure.price,
      Description: (procedure) => procedure.description,
      Products: (procedure) => formatProductLines(procedure.productIds),
      'Repeat interval (days)': (procedure) => procedure.repeatIntervalDays,
      Aftercare: (procedure) => procedure.aftercare,
    }),
    'products.csv': createBuilder(products.items, {
      Name: (product) => product.name,
      Manufacturer: (product) => product.manufacturer,
      Category: (product) => product.category,
      Unit: (product) => product.unit,
      'Unit cost': (product) => formatUnambiguousDecimal(product.unitCost, decimalSeparator),
      Ingredients: (product) => product.ingredients,
      Notes: (product) => product.notes,
    }),
    'appointments.csv': createBuilder(sortByTime(records.appointment, 'start'), {
      Start: (appointment) => formatInstant(appointment.start),
      Client: (appointment) => getClientName(appointment.clientId),
      Procedures: (appointment) => formatItemNames(procedures, appointment.procedureIds),
      'Duration (min)': (appointment) => appointment.durationMin,
      Price: (appointment) => appointment.price,
      Status: (appointment) => STATUS_LABELS[appointment.status],
      Note: (appointment) => appointment.note,
      'Client ID': (appointment) => appointment.clientId,
    }),
    'visits.csv': createBuilder(sortByTime(records.visitReport, 'date'), {
      Date: (report) => formatInstant(report.date),
      Client: (report) => getClientName(report.clientId),
      Procedures: (report) => formatItemNames(procedures, report.procedureIds),
      Paid: (report) => report.amountPaid,
      Method: (report) => PAYMENT_METHOD_LABELS[report.paymentMethod],
      Notes: (report) => report.notes,
      'Client ID': (report) => report.clientId,
    }),
    'products-used.csv': createBuilder(records.productUsage, {
      Date: (usage) => formatInstant(reportsById.get(usage.reportId)?.date),
      Client: (usage) => getReportClientName(usage.reportId),
      Product: (usage) => formatItemName(products.itemsById[usage.productId]),
      Quantity: (usage) => usage.quantity,
      Unit: (usage) => usage.unit ?? products.itemsById[usage.productId]?.unit ?? null,
      Batch: (usage) => usage.batch,
      'Unit cost': (usage) => usage.unitCost,
      'Visit ID': (usage) => usage.reportId,
    }),
    'transactions.csv': createBuilder(sortByTime(records.transaction, 'date'), {
      Date: (transaction) => transaction.date,
      Type: (transaction) => TRANSACTION_TYPE_LABELS[transaction.type],
      Amount: (transaction) => transaction.amount,
      Category: (transaction) => transaction.category,
      Method: (transaction) => PAYMENT_METHOD_LABELS[transaction.method],
      Client: (transaction) => getReportClientName(transaction.reportId),
      Note: (transaction) => transaction.note,
      'Visit ID': (transaction) => transaction.reportId,
    }),
    'time-off.csv': createBuilder(sortByTime(records.timeOff, 'start'), {
      Start: (timeOff) => formatInstant(timeOff.start),
      End: (timeOff) => formatInstant(timeOff.end),
      Note: (timeOff) => timeOff.note,
    }),
    'photos.csv': createBuilder(sortByTime(records.photo, 'takenAt'), {
      Taken: (photo) => formatInstant(photo.takenAt),
      Client: (photo) => getClientName(photo.clientId),
      Kind: (photo) => PHOTO_KIND_LABELS[photo.kind],
      Zone: (photo) => photo.zone,
      File: (photo) => photo.file,
      'Visit ID': (photo) => photo.reportId,
    }),
  };
}
