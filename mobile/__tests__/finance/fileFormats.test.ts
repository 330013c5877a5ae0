import { formatCsv } from '../../lib/export/csv';
import { html } from '../../lib/export/html';

test('a CSV starts with a byte-order mark, so that Excel shows Zoë', () => {
  expect(formatCsv(['Name'], [['Zoë']], '.')).toBe('\uFEFFName\r\nZoë\r\n');
});

test.each(['=1+1', '+1 202', '-5', '@cell', '=1\n+1', "'=1"])('the CSV text %j gets an apostrophe prefix', (text) => {
  expect(formatCsv(['Note'], [[text]], '.')).toContain(`"'${text}"`);
});

test('a CSV with decimal commas has semicolons between its cells', () => {
  expect(formatCsv(['Name', 'Price'], [['Peel', 12.5]], ',')).toContain('Peel;12,5');
});

test('interpolated text is escaped in HTML', () => {
  expect(html`<p>${'<b title="x">&'}</p>`.markup).toBe('<p>&lt;b title=&quot;x&quot;&gt;&amp;</p>');
});

test('nested HTML is not escaped twice', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.markup).toBe('<p><b>&amp;</b></p>');
});
