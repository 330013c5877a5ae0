import { findHealthWarnings } from '../../lib/domain/healthWarnings';

function listMatchingTerms(product, allergies) {
  const warnings = findHealthWarnings(
    { name: 'Serum', ingredients: '', ...product },
    { allergies, contraindications: '' },
  );
  return warnings.flatMap((warning) => warning.terms);
}

test.each([
  ['Aqua, Lidocaine', 'Reacts badly to LIDOCAINE', 'Lidocaine'],
  ['Rétinol', 'no retinol please', 'Rétinol'],
  ['Aqua; salicylic acid 2,5%', 'Salicylic acid causes a rash', 'salicylic acid'],
  ['Lidocaine 20 mg/ml', 'allergic to lidocaine', 'Lidocaine'],
  ['Lidocaine hydrochloride', 'Latex\nLidocaine', 'Lidocaine'],
  ['Tocopherol (vitamin E)', 'sensitive to vitamin e', 'vitamin E'],
  ['Methylparaben', 'Parabens', 'Parabens'],
  ['Лидокаин', 'аллергия на лидокаин', 'Лидокаин'],
  ['水、利多卡因', '对利多卡因过敏', '利多卡因'],
])('ingredients %j match allergies %j', (ingredients, allergies, expectedTerm) => {
  expect(listMatchingTerms({ ingredients }, allergies)).toEqual([expectedTerm]);
});

test.each([
  ['Glycolic acid', 'Salicylic acid'],
  ['HA', 'Has hay fever'],
  ['Vitamin C', 'Vitamin complex'],
  ['Aqua, , 5%', '5% of cases'],
  ['Lidocaine', ''],
  ['.*', 'Latex'],
])('ingredients %j do not match allergies %j', (ingredients, allergies) => {
  expect(listMatchingTerms({ ingredients }, allergies)).toEqual([]);
});

test('matches the product name', () => {
  expect(listMatchingTerms({ name: 'Emla' }, 'Swelling after EMLA in 2025')).toEqual(['Emla']);
});

test('names the field that matched', () => {
  const client = { allergies: 'Latex', contraindications: 'Retinol while pregnant' };

  expect(findHealthWarnings({ name: 'Night serum', ingredients: 'Retinol' }, client)).toEqual([
    { field: 'contraindications', terms: ['Retinol'] },
  ]);
});
