import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../config/theme.js'

const declareColors = (colors: Record<string, string>): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ')

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 0.9375rem/1.4 ${FONT_FAMILY}; }
header {
  display: grid; justify-items: center; gap: 8px; padding: 40px 16px 64px;
  background: var(--header); color: var(--onHeader); font-size: 1.75rem; font-weight: 700;
}
header svg { width: 56px; height: 56px; fill: var(--accent); }
main { display: grid; gap: 12px; max-width: 452px; margin: -36px auto 0; padding: 0 16px 32px; }
section {
  display: grid; gap: 12px; padding: 20px 16px;
  border: 1px solid var(--border); border-radius: 14px; background: var(--surface);
}
hgroup { display: grid; gap: 4px; margin-bottom: 4px; }
h1 { font-size: 1.3125rem; line-height: 1.3; }
h2 { font-size: 1.0625rem; font-weight: 600; }
p, small { color: var(--neutral); }
small { font-size: 0.8125rem; }
main > small { padding: 4px 16px; text-align: center; }
.button {
  display: grid; place-items: center; width: 100%; min-height: 52px; padding: 8px 16px;
  border: 1px solid var(--primary); border-radius: 10px;
  background: var(--primary); color: var(--onPrimary);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.outlined { border-color: var(--outline); background: none; color: var(--primary); }
.button:active { opacity: 0.8; }
`
