import type { DecimalSeparator } from '../domain/decimalText';
import { normalizeText } from '../domain/search';
import { parseAmount } from './amounts';
import { buildExcerpt, isMissingValue, parseName, parseText } from './cellText';
import { parseDuration, parseRepeatInterval } from './durations';
import { ImportError } from './importError';
import type { RecordResult } from './importTypes';
import type { TableColumns } from './tableColumns';

const DEFAULT_DURATION_MIN = 60;

/** The Library's products, by the result of `normalizeText` for their names. */
export type ProductIdsByName = Map<string, string>;

/** A line is one product's name or, if no product has that name, a list of names. */
function readProductIds(text: string, productIdsByName: ProductIdsByName, warnings: string[]): string[] {
  const findProductId = (name: string): string | undefined => productIdsByName.get(normalizeText(name.trim()));
  const names = text.split('\n').flatMap((line) => (findProductId(line) ? line : line.split(/[,;]\s*/)));
  const unknownNames = names.filter((name) => !isMissingValue(name) && !findProductId(name));
  if (unknownNames.length > 0) warnings.push(`Import your products first to link ${buildExcerpt(...unknownNames)}`);
  return [...new Set(names.flatMap((name) => findProductId(name) ?? []))];
}

/** Throws `ImportError` if `cells` cannot become a valid procedure. */
export function buildProcedure(
  cells: string[],
  columns: TableColumns,
  decimalSeparator: DecimalSeparator,
  productIdsByName: ProductIdsByName,
): RecordResult {
  const { readText, getHeader } = columns;
  const warnings: string[] = [];
  const descriptionLines = [readText(cells, 'notes'), ...columns.readExtraLines(cells)];
  const name = parseName(readText(cells, 'name'));

  const priceRules = { fieldLabel: 'Price', fractionDigitCount: 2, decimalSeparator };
  const price = parseAmount(readText(cells, 'price'), priceRules, warnings);
  const isHeading = columns.listColumns('price').length > 0 && cells.filter(Boolean).length === 1;
  if (isHeading) throw new ImportError('No price or duration, so it looks like a heading');
  if (price === null) warnings.push('No price, so it’s set to 0');

  const durationText = readText(cells, 'durationMin');
  const durationMin = isMissingValue(durationText) ? null : parseDuration(durationText, getHeader('durationMin'));
  if (durationMin === null) warnings.push(`No duration, so it’s set to ${DEFAULT_DURATION_MIN} min`);

  const repeatText = readText(cells, 'repeatIntervalDays');
  const repeatIntervalDays = parseRepeatInterval(repeatText, getHeader('repeatIntervalDays'));
  if (repeatIntervalDays === null && !isMissingValue(repeatText)) {
    descriptionLines.push(`Repeat: ${repeatText}`);
    warnings.push(`Repeat interval “${buildExcerpt(repeatText)}” isn’t recognised, so it goes to the description`);
  }

  const fields = {
    name,
    durationMin: durationMin ?? DEFAULT_DURATION_MIN,
    price: price ?? 0,
    description: parseText(descriptionLines, 'Description'),
    productIds: readProductIds(readText(cells, 'products'), productIdsByName, warnings),
    repeatIntervalDays,
    aftercare: parseText([readText(cells, 'aftercare')], 'Aftercare'),
  };
  return { record: { recordType: 'procedure', fields }, warnings };
}
