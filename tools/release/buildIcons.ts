import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {ARTWORK} from '@styles/artwork';
import {PALETTES} from '@styles/palettes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/icons');
// Keeps the logo inside the central 66/108 of the canvas, which no launcher mask crops.
const ADAPTIVE_SCALE = 0.76;
const {red} = PALETTES;

const FULL_COLORS = {
  yarn: red[400],
  highlight: red[300],
  outline: red[700],
  wood: ARTWORK.woodFill as string,
  woodOutline: ARTWORK.woodStroke as string,
};
const MASK_COLORS = {yarn: '#fff', highlight: '#fff', outline: '#000', wood: '#fff', woodOutline: '#000'};

const CANVAS_BOUNDS = 'x="-100" y="-100" width="200" height="200"';
const BACKGROUND = `<rect ${CANVAS_BOUNDS} fill="url(#background)"/>`;

async function buildIcons(): Promise<void> {
  const images = {
    // The App Store rejects an icon with an alpha channel.
    icon: renderSvg(BACKGROUND + drawLogo(1.16)).removeAlpha(),
    splash: renderSvg(`<circle r="100" fill="url(#background)"/>${drawLogo(1.08)}`),
    'adaptive-background': renderSvg(BACKGROUND),
    'adaptive-foreground': renderSvg(drawLogo(ADAPTIVE_SCALE)),
    'adaptive-monochrome': renderSvg(
      `<mask id="logo">${drawLogo(ADAPTIVE_SCALE, MASK_COLORS)}</mask><rect ${CANVAS_BOUNDS} mask="url(#logo)"/>`,
    ),
  };
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const [name, image] of Object.entries(images))
    await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/** A ball of yarn on two needles, with its strand in orbit around it. */
function drawLogo(scale: number, colors = FULL_COLORS): string {
  const drawNeedle = (angle: number): string => `
    <g transform="rotate(${angle}) translate(0 -7) scale(0.88)" fill="${colors.wood}" stroke="${colors.woodOutline}">
      <path d="${ARTWORK.needlePath}"/><path d="${ARTWORK.needleKnobPath}"/>
    </g>`;
  const drawOrbit = (arc: string): string => `
    <g transform="rotate(-16)" fill="none" stroke-linecap="butt">
      <path d="${arc}" stroke="${colors.outline}" stroke-width="9.5"/>
      <path d="${arc}" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
    </g>`;
  return `
    <g transform="scale(${scale}) translate(0 7)" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round">
      ${drawOrbit('M-66 0A66 20 0 0 1 66 0')}${drawNeedle(24)}${drawNeedle(-24)}
      <g stroke="${colors.outline}">
        <circle r="${ARTWORK.ballRadius}" fill="${colors.yarn}"/>
        <path d="${ARTWORK.ballBandPath}" fill="${colors.highlight}"/>
        <path d="${ARTWORK.ballStrandsPath}" fill="none"/>
      </g>
      ${drawOrbit('M-66 -0.3V0A66 20 0 0 0 66 0V-0.3')}
    </g>`;
}

function renderSvg(content: string): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-100 -100 200 200">
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${red[50]}"/><stop offset="1" stop-color="${red[200]}"/>
      </linearGradient>
      ${content}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).png({compressionLevel: 9});
}

void buildIcons();
