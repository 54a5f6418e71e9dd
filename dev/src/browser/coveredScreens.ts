/**
 * A phone keeps a covered screen laid out. In a browser the navigators hide it
 * with `display: none`, so its list would measure every row as flat, load all
 * its pages and lose its place.
 */
export function keepCoveredScreensLaidOut(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`#root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`);
  document.adoptedStyleSheets.push(sheet);
}
