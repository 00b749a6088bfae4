// Draws the app's icons, splash mark and favicon: a price tag that is also a speech bubble.
import sharp from 'sharp';

const BLUE = '#2563EB';

/** Its details are holes, since Android keeps only the outline for notifications and themed icons. */
function mark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale})">
    <mask id="holes"><rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
    <circle cx="-170" cy="-10" r="42"/>
    <rect x="-50" y="-92" width="270" height="56" rx="28"/><rect x="-50" y="16" width="180" height="56" rx="28"/></mask>
    <path mask="url(#holes)" fill="#fff" d="M-130-210H230a80 80 0 0 1 80 80V110a80 80 0 0 1-80 80H200V290L70 190H-130
      a60 60 0 0 1-44-19L-314 31a60 60 0 0 1 0-82L-174-191a60 60 0 0 1 44-19Z"/>
  </g>`;
}

function tile(radius: number): string {
  return `<rect width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>${mark(1.05)}`;
}

const pictures = [
  { name: 'icon', size: 1024, body: tile(0) },
  { name: 'adaptive-icon', size: 1024, body: mark(0.72) },
  { name: 'notification-icon', size: 96, body: mark(1.45) },
  { name: 'splash', size: 512, body: tile(230) },
  { name: 'favicon', size: 96, body: tile(230) },
];

for (const { name, size, body } of pictures) {
  await sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`))
    .resize(size)
    .png({ colours: 16 })
    .toFile(`${import.meta.dirname}/../app/assets/${name}.png`);
}
