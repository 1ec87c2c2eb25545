import type { Palette } from './palettes';
import {
  drawArch,
  drawBackground,
  drawLamp,
  drawPottedPlant,
  getNoise,
  moveShape,
  pickColor,
  repeatShape,
  SHADOW_FILL,
  WOOD_COLOR,
} from './shapes';

function drawRoom(wallColor: string): string {
  return `${drawBackground(wallColor)}
    <rect y="480" width="960" height="120" fill="${WOOD_COLOR}"/>
    <rect y="468" width="960" height="22" ${SHADOW_FILL}/>`;
}

export function drawDiningRoom(palette: Palette): string {
  const { light, primary, secondary, dark } = palette;
  const archedWindow = `${drawArch(190, 290, light)}${moveShape(0, -12, drawArch(166, 266, palette.skyTop))}
    <path d="M-83-12v-70h36v-34l26-24 26 24v54h34v-40h44v90z" fill="${dark}" opacity=".25"/>
    <path d="M0 0v-284M-90-180H90" stroke="${light}" stroke-width="8"/>`;
  const table = `<path d="M-128-150v150M-128-70h52V0M128-150V0M128-70H76V0" fill="none" stroke="${primary}" stroke-width="12" stroke-linecap="round"/>
    <path d="M-6-80H6v70l30 10h-72l30-10z" fill="${dark}"/>
    <path d="M-84-128H84l8 52H-92z" fill="${light}"/>
    <path d="M-11-128v-44l7-12v-20h8v20l7 12v44z" fill="${dark}"/>
    <path d="M-58-168h24q0 22-10 24v16h-4v-16q-10-2-10-24M34-168h24q0 22-10 24v16h-4v-16q-10-2-10-24" fill="${secondary}"/>`;
  return `${drawRoom(palette.wall)}
    ${repeatShape(3, index => moveShape(160 + index * 320, 350, archedWindow))}
    ${repeatShape(2, index => moveShape(320 + index * 320, 0, drawLamp(palette), 1.2))}
    ${repeatShape(3, index => moveShape(160 + index * 320, 555, table))}`;
}

function drawPainting(palette: Palette, index: number): string {
  const { primary, secondary, highlight, light, dark } = palette;
  const motifs = [
    `<circle cx="100" cy="90" r="52" fill="${highlight}"/><path d="M16 224V170l56-64 50 70 26-30 36 44v34z" fill="${primary}"/>`,
    `<path d="M24 24h90v120H24z" fill="${secondary}"/><path d="M122 100h54v116h-54z" fill="${primary}"/><circle cx="68" cy="184" r="32" fill="${highlight}"/>`,
    moveShape(
      100,
      210,
      drawArch(150, 180, primary) +
        drawArch(102, 136, highlight) +
        drawArch(54, 92, secondary),
    ),
  ];
  return `<rect x="4" y="8" width="208" height="246" ${SHADOW_FILL}/>
    <rect width="200" height="240" fill="${light}" stroke="${dark}" stroke-width="10"/>
    ${motifs[(index + palette.seed) % motifs.length]}`;
}

export function drawGallery(palette: Palette): string {
  const spotlight = `<path d="M-14 20h28l140 400h-308z" fill="#fff" opacity=".3"/>
    <rect x="-18" width="36" height="28" rx="6" fill="${palette.dark}"/>`;
  return `${drawRoom(palette.wall)}
    ${repeatShape(3, index => moveShape(190 + index * 290, 0, spotlight))}
    ${repeatShape(3, index => moveShape(90 + index * 290, 130, drawPainting(palette, index)))}
    <path d="M370 500v56M590 500v56" stroke="${palette.dark}" stroke-width="12"/>
    <rect x="340" y="474" width="280" height="36" rx="14" fill="${palette.primary}"/>
    ${moveShape(890, 550, drawPottedPlant(palette))}`;
}

export function drawStage(palette: Palette): string {
  const { primary, secondary, highlight, dark } = palette;
  const curtain = `<path d="M0 0h290Q270 250 130 340q50 70 50 140H0z" fill="${secondary}"/>
    <path d="M70 0q10 200-20 480M150 0q0 220-70 340M225 0q-10 220-120 336" fill="none" stroke="#000" stroke-width="14" opacity=".13"/>`;
  const piano = `<path d="M-110-110 70-210l6 10-150 90H110v46H96V0H86v-64H-86V0h-10v-64h-14z" fill="#14141c"/>
    <path d="M40-186l24 76" stroke="#14141c" stroke-width="5"/><path d="M-110-88h70v9h-70z" fill="#fff"/>`;
  return `${drawRoom(dark)}
    <path d="M440 0h80l190 490H250z" fill="${highlight}" opacity=".55"/>
    <ellipse cx="480" cy="492" rx="230" ry="24" fill="${highlight}"/>
    ${moveShape(480, 490, piano, 1.15)}${curtain}
    <g transform="translate(960 0) scale(-1 1)">${curtain}</g>
    ${repeatShape(6, index => `<ellipse cx="${80 + index * 160}" rx="96" ry="66" fill="${secondary}" stroke="${highlight}" stroke-width="6"/>`)}
    ${repeatShape(9, index => `<rect x="${index * 110 - 10}" y="535" width="98" height="100" rx="30" fill="${primary}"/>`)}`;
}

export function drawBookshelves(palette: Palette): string {
  const booksPerShelf = 24;
  const books = repeatShape(booksPerShelf * 3, index => {
    const height = 105 + getNoise(palette, index + 100) * 55;
    const book = `<rect y="${-height}" width="36" height="${height}" rx="4" fill="${pickColor(palette, index)}"/>
      <path d="M6 ${22 - height}h24M6 ${32 - height}h24M6-18h24" stroke="${palette.dark}" stroke-width="4" opacity=".35"/>`;
    const isGap = getNoise(palette, index + 200) < 0.1;
    return isGap
      ? ''
      : moveShape(
          2 + (index % booksPerShelf) * 40,
          182 + Math.floor(index / booksPerShelf) * 200,
          book,
        );
  });
  return `${drawBackground(palette.dark)}${books}
    <path d="M0 191h960M0 391h960M0 591h960" stroke="${WOOD_COLOR}" stroke-width="18"/>`;
}
