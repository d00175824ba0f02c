// Print dialogs drop CSS backgrounds, so only borders and SVG carry colour. The content is shorter
// than A4 and Letter, so that a poster with the longest names still fits one page.
export const posterStyles = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { color: #1C1917; font: 12pt/1.25 system-ui, Roboto, sans-serif; text-align: center; }
  [lang="hi"], .name { line-height: 1.5; }
  .poster { max-width: 176mm; margin: 0 auto; padding-top: 13mm; break-inside: avoid; }
  .poster + .poster { break-before: page; }
  .name { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .business { padding-bottom: 2mm; border-bottom: 0.8mm solid #B94A00; font-size: 17pt; font-weight: 700; }
  h1 { margin: 6mm 0 4mm; font-size: 29pt; }
  h1 span { display: block; }
  h1 [lang="hi"] { color: #B94A00; }
  .code { width: 122mm; margin: 0 auto; padding: 2mm 3mm 4mm; border: 0.8mm solid #1C1917; border-radius: 8mm; }
  .code svg { display: block; width: 112mm; height: 112mm; margin: 0 auto; }
  .checkpoint { font-size: 19pt; font-weight: 700; }
  .outlet { color: #57534E; font-size: 13pt; }
  .steps { display: flex; margin-top: 7mm; list-style: none; }
  .steps li { flex: 1; padding: 0 2mm; font-size: 12.5pt; font-weight: 600; }
  .steps li + li { border-left: 0.3mm solid #D6D3D1; }
  .steps svg { width: 32mm; height: 24mm; fill: none; stroke: #1C1917; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
  .steps text { fill: #B94A00; stroke: none; font-size: 15px; font-weight: 700; }
  footer { margin-top: 6mm; color: #57534E; }
`;
