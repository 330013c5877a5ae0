import type { Client, Photo, ProductUsage } from '../../types/records';
import { STATUS_LABELS } from '../domain/appointmentStatus';
import { formatBatchName, formatItemName, formatItemNames } from '../domain/catalog';
import { SKIN_TYPE_LABELS } from '../domain/clientLabels';
import { formatFullDate, parseCalendarDate } from '../domain/dates';
import { formatCount, joinDetails, PAYMENT_METHOD_LABELS, PHOTO_KIND_LABELS } from '../domain/labels';
import type { Formatters } from '../domain/locale';
import { getUsageUnit } from '../domain/reportDraft';
import type { ClientHistoryExport } from '../repositories/exports';
import type { Visit } from '../repositories/visitReports';
import { lightColors as colors } from '../theme/colors';
import { printFontSizes } from '../theme/tokens';
import { html, type Html } from './html';
import { buildPrintDocument } from './printDocument';

export interface ClientDocumentSections {
  includesPhotos: boolean;
  includesNotes: boolean;
  includesPayments: boolean;
}

interface ClientDocument extends ClientHistoryExport, ClientDocumentSections {
  /** By photo id. A photo without one is shown as unavailable. */
  photoDataUris: Map<string, string>;
  formatters: Formatters;
  exportDate: Date;
}

const STYLE_SHEET: Html = {
  markup: `
    .profile th { width: 150px; padding-top: 7px; }
    .multiline { white-space: pre-wrap; }
    .visit { margin-top: 10px; padding: 12px 16px; border: 1px solid ${colors.border}; border-radius: 12px; break-inside: avoid; }
    .visit h3 { font-size: ${printFontSizes.subheading}px; }
    .visit table, .visit .multiline { margin-top: 6px; }
    figure { display: inline-block; width: 31%; margin: 10px 2% 0 0; vertical-align: top; break-inside: avoid; }
    figure img, .unavailable { display: block; width: 100%; border-radius: 8px; }
    .unavailable { padding: 48px 12px; background: ${colors.background}; text-align: center; }
    figcaption { margin-top: 4px; }`,
};

function renderProfileRow(label: string, value: string | null, className = ''): Html {
  if (!value) return html``;
  return html`<tr>
    <th>${label}</th>
    <td class="multiline ${className}">${value}</td>
  </tr>`;
}

function renderHealthRow(label: string, value: string): Html {
  return value ? renderProfileRow(label, value, 'danger') : renderProfileRow(label, 'None recorded');
}

function renderProfile(client: Client, includesNotes: boolean): Html {
  const { birthDate, skinType, photoConsentAt } = client;
  const rows = [
    renderProfileRow('Phone', client.phone),
    renderProfileRow('Birth date', birthDate && formatFullDate(parseCalendarDate(birthDate))),
    renderProfileRow('Skin type', skinType && SKIN_TYPE_LABELS[skinType]),
    renderHealthRow('Allergies', client.allergies),
    renderHealthRow('Contraindications', client.contraindications),
    renderProfileRow('Photo consent', photoConsentAt && `Given ${formatFullDate(new Date(photoConsentAt))}`),
    renderProfileRow('Notes', includesNotes ? client.notes : null),
  ];
  return html`<h2>Profile</h2>
    <table class="profile">
      ${rows}
    </table>`;
}

function formatInstant(instant: string, { formatTime }: Formatters): string {
  const date = new Date(instant);
  return `${formatFullDate(date)}, ${formatTime(date)}`;
}

function renderUsage(usage: ProductUsage, { products, formatters }: ClientDocument): Html {
  const { productId, quantity, batch } = usage;
  const product = products.itemsById[productId];
  return html`<tr>
    <td>${joinDetails(formatItemName(product), product?.manufacturer, batch && formatBatchName(batch))}</td>
    <td class="amount">${formatters.formatQuantity(quantity, getUsageUnit(usage, product))}</td>
  </tr>`;
}

function renderPhoto({ id, kind, zone, takenAt }: Photo, { photoDataUris }: ClientDocument): Html {
  const dataUri = photoDataUris.get(id);
  const image = dataUri ? html`<img src="${dataUri}" alt="" />` : html`<p class="unavailable">Photo not available</p>`;
  const caption = joinDetails(PHOTO_KIND_LABELS[kind], zone, formatFullDate(new Date(takenAt)));
  return html`<figure class="secondary">
    ${image}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function renderVisit({ report, usages, photos }: Visit, content: ClientDocument): Html {
  const { procedures, formatters, includesPayments, includesNotes, includesPhotos } = content;
  const payment = joinDetails(
    `Paid ${formatters.formatMoney(report.amountPaid)}`,
    PAYMENT_METHOD_LABELS[report.paymentMethod],
  );
  return html`<section class="visit">
    <p class="secondary">${joinDetails(formatInstant(report.date, formatters), includesPayments && payment)}</p>
    <h3>${formatItemNames(procedures, report.procedureIds) || 'Visit'}</h3>
    <table>
      ${usages.map((usage) => renderUsage(usage, content))}
    </table>
    ${includesNotes && report.notes ? html`<p class="multiline">${report.notes}</p>` : ''}
    ${includesPhotos ? photos.map((photo) => renderPhoto(photo, content)) : ''}
  </section>`;
}

function renderAppointments({ appointments, procedures, formatters, includesNotes }: ClientDocument): Html {
  if (appointments.length === 0) return html``;
  const rows = appointments.map(
    ({ start, procedureIds, note, status }) =>
      html`<tr>
        <td class="nowrap">${formatInstant(start, formatters)}</td>
        <td>${joinDetails(formatItemNames(procedures, procedureIds), includesNotes && note)}</td>
        <td class="amount">${STATUS_LABELS[status]}</td>
      </tr>`,
  );
  return html`<h2>Other appointments</h2>
    <table>
      ${rows}
    </table>`;
}

/** The markup of one client's PDF. */
export function buildClientDocument(content: ClientDocument): string {
  const { client, visits, exportDate, includesNotes } = content;
  const visitSections = visits.map((visit) => renderVisit(visit, content));
  return buildPrintDocument({
    overline: 'Client history',
    title: client.name,
    subtitle: joinDetails(formatCount(visits.length, 'visit'), `As of ${formatFullDate(exportDate)}`),
    body: html`
      <style>
        ${STYLE_SHEET}
      </style>
      ${renderProfile(client, includesNotes)}
      <h2>Visits</h2>
      ${visits.length > 0 ? visitSections : html`<p class="secondary">No visits yet</p>`} ${renderAppointments(content)}
    `,
  });
}
