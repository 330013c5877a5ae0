import { lightColors as colors } from '../theme/colors';
import { LOGO_PATHS } from '../theme/logo';
import { printFontSizes, typography } from '../theme/tokens';
import { html, type Html } from './html';

const STYLE_SHEET: Html = {
  markup: `
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { color: ${colors.text}; font: ${typography.small.fontSize}px/1.45 -apple-system, Roboto, Helvetica, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 18px 22px; border-radius: 16px; background: ${colors.headerGradient}; }
    header svg { flex: none; }
    h1 { font-size: ${typography.title.fontSize}px; line-height: 1.25; }
    h2, th, .overline { color: ${colors.secondaryText}; font-size: ${printFontSizes.overline}px; font-weight: 700; letter-spacing: 0.08em; text-align: left; text-transform: uppercase; }
    h2 { margin: 22px 0 6px; color: ${colors.link}; break-after: avoid; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 5px 10px 5px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
    th, .nowrap { white-space: nowrap; }
    .amount { padding-right: 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .columns { display: flex; gap: 24px; }
    .columns > * { flex: 1; }
    .tiles { display: flex; flex-wrap: wrap; gap: 10px; margin-top: 10px; }
    .tile { flex: 1; padding: 12px 16px; border-radius: 12px; background: ${colors.background}; white-space: nowrap; }
    .tile strong { font-size: ${typography.heading.fontSize}px; }
    .secondary { color: ${colors.secondaryText}; }
    .success { color: ${colors.success}; }
    .danger { color: ${colors.danger}; }
    .footnote { margin-top: 10px; color: ${colors.secondaryText}; }`,
};

interface PrintDocument {
  overline: string;
  title: string;
  subtitle: string;
  body: Html;
}

/** The page that every PDF export shares. It loads no external resource. */
export function buildPrintDocument({ overline, title, subtitle, body }: PrintDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${overline}: ${title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header>
          <div>
            <p class="overline">${overline}</p>
            <h1>${title}</h1>
            <p class="secondary">${subtitle}</p>
          </div>
          <svg width="56" height="56" viewBox="0 0 100 100">
            <rect width="100" height="100" rx="30" fill="${colors.logoBackground}" />
            <path d="${LOGO_PATHS.leftHalf}" fill="${colors.logoViolet}" />
            <path d="${LOGO_PATHS.rightHalf}" fill="${colors.logoGold}" />
          </svg>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
