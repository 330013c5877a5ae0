import { createFormatters } from '../../lib/domain/locale';
import { buildProcedureInput, EMPTY_PROCEDURE_INPUT, procedureFormSchema } from '../../lib/forms/procedureForm';
import { buildProductInput, EMPTY_PRODUCT_INPUT, productFormSchema } from '../../lib/forms/productForm';
import { buildFields } from '../support/recordFields';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const formatters = createFormatters({ languageTag: 'en-GB', decimalSeparator: '.' }, 'EUR');

test.each([null, 10, 28, 90, 3650])(
  'an unedited procedure with repeatIntervalDays %s is unchanged',
  (repeatIntervalDays) => {
    const procedure = buildFields('procedure', { price: 14.5, repeatIntervalDays, aftercare: 'Wear SPF' });

    expect(procedureFormSchema.parse(buildProcedureInput(procedure, formatters))).toEqual(procedure);
  },
);

test.each([
  [{ durationMin: '4' }, 'Enter 5 to 480 minutes'],
  [{ durationMin: '481' }, 'Enter 5 to 480 minutes'],
  [{ price: '' }, 'Enter an amount'],
  [{ repeatCount: '0' }, 'Enter a whole number above 0, or leave this empty'],
  [{ repeatCount: '1.5' }, 'Enter a whole number above 0, or leave this empty'],
  [{ repeatCount: '522', repeatUnit: 'week' }, 'Enter at most 10 years'],
])('the procedure form rejects %j', (overrides, expectedMessage) => {
  const { error } = procedureFormSchema.safeParse({
    ...EMPTY_PROCEDURE_INPUT,
    name: 'Peel',
    price: '80',
    ...overrides,
  });

  expect(error.issues).toMatchObject([{ message: expectedMessage }]);
});

test.each([null, 0, 0.0125])('an unedited product with unitCost %s is unchanged', (unitCost) => {
  const product = buildFields('product', { unitCost });

  expect(productFormSchema.parse(buildProductInput(product, formatters))).toEqual(product);
});

test('the product form rejects a unit cost with five decimal places', () => {
  const { error } = productFormSchema.safeParse({ ...EMPTY_PRODUCT_INPUT, name: 'Gel', unitCost: '0.00125' });

  expect(error.issues).toMatchObject([{ message: 'Use at most 4 decimal places' }]);
});
