import sharp from 'sharp';

const picture = (width: number, height: number, body: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  );

const pulley = (x: number, y: number, radius: number) => `
  <circle cx="${x}" cy="${y}" r="${radius}" fill="#AEB8C2" stroke="#5B6672" stroke-width="14"/>
  <circle cx="${x}" cy="${y}" r="${radius * 0.58}" fill="none" stroke="#56616D" stroke-width="${radius * 0.34}" stroke-dasharray="${radius * 0.4} ${radius * 0.207}"/>
  <circle cx="${x}" cy="${y}" r="${radius * 0.16}" fill="#39424C"/>`;

const FAN_DRIVE = `
  <linearGradient id="casing" x2="1" y2="1"><stop stop-color="#8794A1"/><stop offset="1" stop-color="#46515D"/></linearGradient>
  <rect width="1280" height="960" fill="url(#casing)"/>
  <rect y="790" width="1280" height="170" fill="#2F3741"/>
  <rect x="110" y="190" width="580" height="600" rx="60" fill="#6B7885" stroke="#3B444E" stroke-width="8"/>
  <rect x="820" y="440" width="330" height="350" rx="36" fill="#23608C" stroke="#173F5C" stroke-width="8"/>
  <path d="M 446 275 L 1001 507 A 95 95 0 0 1 972 695 L 381 699 A 220 220 0 1 1 446 275" fill="none" stroke="#15181C" stroke-width="34"/>
  ${pulley(400, 485, 205)}${pulley(980, 600, 86)}
  <path d="M 660 690 l 26 -20 m 4 26 l 30 -24 m 2 26 l 22 -16" stroke="#D8CDB8" stroke-width="6"/>`;

const RED_RING =
  '<circle cx="700" cy="685" r="105" fill="none" stroke="#EF4444" stroke-width="14"/>';

export const drawWornBelt = (marked: boolean): Promise<Buffer> =>
  picture(1280, 960, marked ? FAN_DRIVE + RED_RING : FAN_DRIVE)
    .jpeg()
    .toBuffer();

export const drawSignature = (): Promise<Buffer> =>
  picture(
    900,
    400,
    `<rect width="900" height="400" fill="white"/>
     <path d="M 130 300 C 170 40 330 70 170 200 C 260 230 250 320 330 230 s 50 60 100 0 s 30 -190 50 -110 s -20 200 50 110 s 40 40 90 -5 s 50 30 150 -25" fill="none" stroke="#0F172A" stroke-width="7" stroke-linecap="round"/>`,
  )
    .png()
    .toBuffer();
