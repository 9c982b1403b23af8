import type { Photo } from '@/gateways/types'

const WIDTH = 1200
const HEIGHT = 1600
const ROW_WIDTHS = [300, 240, 330, 210, 280, 320, 190]

const rows = ROW_WIDTHS.map((width, index) => {
  const y = 670 + index * 56
  return `<rect x="355" y="${y}" width="${width}" height="16" rx="8"/>
    <rect x="755" y="${y}" width="90" height="16" rx="8"/>`
})

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <radialGradient id="desk" r="0.75">
    <stop stop-color="#8A6A4B"/><stop offset="1" stop-color="#3D2C1E"/>
  </radialGradient>
  <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#desk)"/>
  <g transform="rotate(-2 600 800)" font-family="sans-serif" font-weight="bold">
    <rect x="312" y="392" width="600" height="850" rx="6" opacity="0.3"/>
    <rect x="300" y="375" width="600" height="850" rx="6" fill="#FBFAF6"/>
    <text x="355" y="490" font-size="44" fill="#22304D">Savings statement</text>
    <rect x="355" y="530" width="220" height="16" rx="8" fill="#AEB5C2"/>
    <path d="M355 620H845M355 1080H845" stroke="#22304D" stroke-width="3"/>
    <g fill="#C9CED8">${rows.join('')}</g>
    <text x="845" y="1145" font-size="34" text-anchor="end" fill="#22304D">38,500.00</text>
  </g>
</svg>`

/** A drawn document on a desk, which the preview shows in place of a camera image. */
export const cameraScene: Photo = {
  uri: `data:image/svg+xml;base64,${btoa(svg)}`,
}
