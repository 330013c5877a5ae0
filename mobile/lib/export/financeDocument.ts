import { formatFullDate, parseCalendarDate } from '../domain/dates';
import { getSignedAmount, type BreakdownEntry, type FinanceSummary, type TransactionListItem } from '../domain/finance';
import { formatCount, joinDetails, PAYMENT_METHOD_LABELS } from '../domain/labels';
import type { MoneyFormatters } from '../domain/moneyFormatters';
import { formatPeriod, parsePeriod } from '../domain/period';
import { html, type Html } from './html';
import { buildPrintDocument } from './printDocument';

function renderTile(label: string, value: string, className = ''): Html {
  return html`<div class="tile">
    <p class="overline">${label}</p>
    <strong class="${className}">${value}</strong>
  </div>`;
}

function renderBreakdown(title: string, entries: BreakdownEntry[], { formatMoney }: MoneyFormatters): Html {
  if (entries.length === 0) return html``;
  const rows = entries.map(
    ({ label, amount }) =>
      html`<tr>
        <td>${label}</td>
        <td class="amount">${formatMoney(amount)}</td>
      </tr>`,
  );
  return html`<h2>${title}</h2>
    <table>
      ${rows}
    </table>`;
}

function renderTransaction(transaction: TransactionListItem, { formatSignedMoney }: MoneyFormatters): Html {
  const { date, type, category, clientName, note, method } = transaction;
  return html`<tr>
    <td class="nowrap">${formatFullDate(parseCalendarDate(date))}</td>
    <td>${joinDetails(category, clientName, note)}</td>
    <td class="nowrap">${PAYMENT_METHOD_LABELS[method]}</td>
    <td class="amount ${type === 'expense' ? 'danger' : ''}">${formatSignedMoney(getSignedAmount(transaction))}</td>
  </tr>`;
}

/** The markup of the period's PDF. */
export function buildFinanceDocument(
  summary: FinanceSummary,
  transactions: TransactionListItem[],
  currency: string,
  formatters: MoneyFormatters,
): string {
  const { formatMoney } = formatters;
  const { start, end } = parsePeriod(summary.period);
  const visitFigures = joinDetails(
    formatCount(summary.paidVisitCount, 'paid visit'),
    `Average visit ${formatMoney(summary.averageVisitIncome)}`,
    `Products used ${formatMoney(summary.productCost)} (not subtracted from profit)`,
  );

  return buildPrintDocument({
    overline: 'Finance report',
    title: formatPeriod(summary.period),
    subtitle: joinDetails(`${formatFullDate(start)} to ${formatFullDate(end)}`, `Amounts in ${currency}`),
    body: html`
      <div class="tiles">
        ${renderTile('Income', formatMoney(summary.income), 'success')}
        ${renderTile('Expenses', formatMoney(summary.expenses), 'danger')}
        ${renderTile('Profit', formatMoney(summary.profit))}
      </div>
      <p class="footnote">${visitFigures}</p>
      <div class="columns">
        <div>${renderBreakdown('Income by procedure', summary.incomeByProcedure, formatters)}</div>
        <div>
          ${renderBreakdown('Income by payment method', summary.incomeByMethod, formatters)}
          ${renderBreakdown('Expenses by category', summary.expensesByCategory, formatters)}
        </div>
      </div>
      <h2>Transactions</h2>
      <table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Details</th>
            <th>Method</th>
            <th class="amount">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${transactions.map((transaction) => renderTransaction(transaction, formatters))}
        </tbody>
      </table>
      <p class="footnote">${formatCount(transactions.length, 'transaction')}</p>
    `,
  });
}
