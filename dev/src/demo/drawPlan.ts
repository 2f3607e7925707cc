import sharp from 'sharp';
import { type Floor, PLAN, type Room } from './campus';

const INK = '#475569';
const FAINT = '#94A3B8';
const DOORWAY = 56;

const block = (x: number, y: number, width: number, height: number, corner = 4) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="#F1F5F9" stroke="${FAINT}" stroke-width="2"/>`;

function furniture({ use, box }: Room): string {
  const left = box.x + 90;
  const middle = box.y + box.height * 0.62;
  const row = (count: number, draw: (x: number) => string) =>
    Array.from({ length: count }, (_, index) => draw(left + (index * 270) / count)).join('');
  if (use === 'Plant') return block(left, middle - 55, 260, 110);
  if (use === 'Circulation') return row(9, (x) => block(x, middle - 45, 30, 90, 0));
  if (use === 'Washroom' || use === 'Store') return row(5, (x) => block(x, middle - 35, 46, 70));
  if (use === 'Kitchen') return row(3, (x) => block(x, middle - 35, 70, 70, 35));
  return row(3, (x) => block(x, middle - 45, 76, 36) + block(x, middle + 9, 76, 36));
}

function drawRoom(room: Room): string {
  const { box, door, side } = room;
  const centre = box.x + box.width / 2;
  const hinge = door.y + DOORWAY / 2;
  const swing = `h ${side * DOORWAY} a ${DOORWAY} ${DOORWAY} 0 0 ${side > 0 ? 0 : 1} ${-side * DOORWAY} ${-DOORWAY}`;
  return `
    <rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" fill="none" stroke="${INK}" stroke-width="6"/>
    <path d="M ${door.x} ${hinge} v ${-DOORWAY}" stroke="white" stroke-width="10"/>
    <path d="M ${door.x} ${hinge} ${swing}" fill="none" stroke="${FAINT}" stroke-width="2"/>
    ${furniture(room)}
    <text x="${centre}" y="${box.y + 52}" font-size="30" text-anchor="middle">${room.name}</text>
    <text x="${centre}" y="${box.y + 84}" font-size="22" text-anchor="middle">${room.code}</text>`;
}

export function drawPlan({ name, rooms }: Floor): Promise<Buffer> {
  const { width, height, margin, pixelsPerMetre } = PLAN;
  const foot = height - margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width * 1.5}" height="${height * 1.5}" viewBox="0 0 ${width} ${height}" font-family="sans-serif" fill="${INK}">
      <rect width="${width}" height="${height}" fill="white"/>
      ${rooms.map(drawRoom).join('')}
      <rect x="${margin}" y="${margin}" width="${width - 2 * margin}" height="${height - 3 * margin}" fill="none" stroke="${INK}" stroke-width="14"/>
      <text x="${margin}" y="${foot}" font-size="36" font-weight="bold">Block A, ${name}</text>
      <path d="M ${width - margin} ${foot - 14} v 14 h ${-5 * pixelsPerMetre} v -14" fill="none" stroke="${INK}" stroke-width="3"/>
      <text x="${width - margin - 2.5 * pixelsPerMetre}" y="${foot - 14}" font-size="22" text-anchor="middle">5 m</text>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).png().toBuffer();
}
