import type { ProductUnit } from '../../types/records';
import type { DecimalSeparator } from '../domain/decimalText';
import { parseAmount } from './amounts';
import { buildExcerpt, isMissingValue, parseLabel, parseName, parseText } from './cellText';
import type { RecordResult } from './importTypes';
import type { TableColumns } from './tableColumns';

const UNIT_PATTERNS: [ProductUnit, RegExp][] = [
  ['ml', /^(mls?|millilit(er|re)s?|cc|мл)\.?$/i],
  ['g', /^(g|gr|gramm?e?s?|г|гр)\.?$/i],
  ['unit', /^(units?|u|iu|pcs?|pieces?|each|ea|items?|stück|stk|ед|шт)\.?$/i],
  ['ampoule', /^(amps?|ampo?ules?|ampullen?|ampollas?|амп|ампула)\.?$/i],
  ['syringe', /^(syr|syringes?|spritzen?|seringues?|jeringas?|шприц)\.?$/i],
];

/** Throws `ImportError` if `cells` cannot become a valid product. */
export function buildProduct(cells: string[], columns: TableColumns, decimalSeparator: DecimalSeparator): RecordResult {
  const { readText } = columns;
  const warnings: string[] = [];
  const noteLines = [readText(cells, 'notes'), ...columns.readExtraLines(cells)];

  const unitText = readText(cells, 'unit');
  const unit = UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0];
  if (!unit && !isMissingValue(unitText)) {
    noteLines.push(`Unit: ${unitText}`);
    warnings.push(`“${buildExcerpt(unitText)}” counts as one unit, and goes to the notes`);
  }

  const costRules = { fieldLabel: 'Unit cost', fractionDigitCount: 4, decimalSeparator };
  const fields = {
    name: parseName(readText(cells, 'name')),
    manufacturer: parseLabel(readText(cells, 'manufacturer'), 'Manufacturer'),
    category: parseLabel(readText(cells, 'category'), 'Category'),
    unit: unit ?? 'unit',
    unitCost: parseAmount(readText(cells, 'price'), costRules, warnings),
    ingredients: parseText([readText(cells, 'ingredients')], 'Ingredients'),
    notes: parseText(noteLines, 'Notes'),
  };
  return { record: { recordType: 'product', fields }, warnings };
}
