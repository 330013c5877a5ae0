/**
 * On a phone, a screen keeps its layout while another covers it. The browser's stack sets `display: none` instead,
 * so a covered list measures every row as 0 high and renders all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}
