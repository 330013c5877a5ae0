// Prints the records that the app would import from a file. Skipped rows and warnings go to standard error.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { hasNameColumn } from '../../mobile/lib/import/columnRoles';
import { buildImportPlan, type ImportPlan } from '../../mobile/lib/import/importPlan';
import type { FormatQuestion, ImportType } from '../../mobile/lib/import/importTypes';
import { parseSource, suggestOptions } from '../../mobile/lib/import/parseSource';
import { readImportFile } from '../../mobile/lib/import/readImportFile';

const USAGE =
  'Usage: npm run --silent import:preview -- clients|procedures|products FILE [--date-order day-first|month-first] [--decimal-separator .|,]';
const RECORD_TYPES: ImportType[] = ['client', 'procedure', 'product'];
const OPTION_FLAGS = { dateOrder: '--date-order', decimalSeparator: '--decimal-separator' };

function parseChoice<Choice extends string>(value: string | undefined, choices: Choice[]): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== choice) throw new Error(USAGE);
  return choice;
}

function formatQuestion({ text, optionName, answers }: FormatQuestion): string {
  const answerLines = Object.entries(answers).map(
    ([value, label]) => `  ${OPTION_FLAGS[optionName]} ${value}  (${label})`,
  );
  return [`${text} The column is ambiguous; pass one of:`, ...answerLines].join('\n');
}

async function buildPlanFromArguments(): Promise<ImportPlan> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, 'decimal-separator': { type: 'string' } },
  });
  const [listName, filePath] = positionals;
  const recordType = RECORD_TYPES.find((candidate) => `${candidate}s` === listName);
  if (!recordType || !filePath || positionals.length > 2) throw new Error(USAGE);

  // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const source = await readImportFile(content, recordType);
  const options = {
    ...suggestOptions(source, recordType),
    dateOrder: parseChoice(values['date-order'], ['day-first', 'month-first']),
    decimalSeparator: parseChoice(values['decimal-separator'], ['.', ',']),
  };
  if (source.kind === 'table' && !hasNameColumn(options.columnRoles)) {
    throw new Error(
      `Row ${source.firstRow.rowNumber} has no name column. Add a header row with a column called "Name".`,
    );
  }
  return buildImportPlan(await parseSource(source, options, { today: new Date(), productIdsByName: new Map() }), []);
}

async function printPreview(): Promise<void> {
  const { newRows, skippedRows, question } = await buildPlanFromArguments();
  if (question && newRows.length + skippedRows.length === 0) throw new Error(formatQuestion(question));

  for (const { rowNumber, reason } of skippedRows) console.error(`Row ${rowNumber} skipped: ${reason}`);
  if (newRows.length === 0) throw new Error('The file has no rows to import.');

  const rows = newRows.toSorted((row, otherRow) => row.rowNumber - otherRow.rowNumber);
  for (const { rowNumber, warnings } of rows) {
    for (const warning of warnings) console.error(`Row ${rowNumber}: ${warning}`);
  }
  const records = rows.map((row) => row.record.fields);
  console.log(JSON.stringify(records, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
