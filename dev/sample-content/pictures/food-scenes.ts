import type { Palette } from './palettes';
import {
  drawAwning,
  drawBackground,
  getNoise,
  moveShape,
  pickColor,
  repeatShape,
  SHADOW_FILL,
  WOOD_COLOR,
} from './shapes';

const PRODUCE_COLORS = ['#e4453a', '#f79d2a', '#8cbf3f', '#f5d33f', '#8a4f9e'];
const LEAF = '<path d="M-26 0Q0-26 26 0 0 26-26 0" fill="#4c9a4a"/>';
const TOMATO = '<circle r="19" fill="#d9402f"/><circle r="11" fill="#f0775a"/>';

/** Repeats `shape` evenly around the origin. */
function drawRing(count: number, radius: number, shape: string): string {
  return repeatShape(
    count,
    index =>
      `<g transform="rotate(${(360 * index) / count + radius}) translate(${radius} 0)">${shape}</g>`,
  );
}

function drawPlate(radius: number, fill: string): string {
  return `<circle cx="10" cy="14" r="${radius}" ${SHADOW_FILL}/><circle r="${radius}" fill="${fill}"/>
    <circle r="${radius * 0.78}" fill="#000" opacity=".05"/>`;
}

function drawTablecloth(fill: string): string {
  return `${drawBackground(fill)}
    ${repeatShape(8, index => `<path d="M${index * 120 + 60} 0v600M0 ${index * 120 + 60}h960" stroke="#fff" stroke-width="44" opacity=".08"/>`)}`;
}

function drawCroissant(): string {
  return [-2, 2, -1, 1, 0]
    .map(
      position =>
        `<ellipse cy="-90" rx="${32 - Math.abs(position) * 4}" ry="${58 - Math.abs(position) * 15}" fill="#e6a450" stroke="#c47f32" stroke-width="4" transform="translate(0 80) rotate(${position * 27})"/>`,
    )
    .join('');
}

function drawPlaceSetting(palette: Palette, meal: string): string {
  const { light, highlight } = palette;
  return `${drawTablecloth(palette.primary)}
    ${moveShape(480, 300, drawPlate(236, light) + meal)}
    <rect x="110" y="130" width="104" height="340" rx="8" fill="${highlight}"/>
    <path d="M162 440V170M140 170v56q22 34 44 0v-56M770 440V170q34 50 6 140" fill="none" stroke="${light}" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>
    ${moveShape(870, 90, `${drawPlate(66, light)}<circle r="48" fill="#8e2440"/>`)}
    ${moveShape(900, 530, drawPlate(96, light) + drawRing(6, 40, LEAF) + TOMATO)}`;
}

export function drawNoodles(palette: Palette): string {
  const noodle =
    '<circle r="52" fill="none" stroke="#f8dc8a" stroke-width="10"/>';
  return drawPlaceSetting(
    palette,
    `<circle r="140" fill="#e2ae4f"/>${drawRing(14, 92, noodle)}${drawRing(7, 40, noodle)}
    ${drawRing(5, 100, TOMATO)}${drawRing(3, 26, LEAF)}`,
  );
}

export function drawSalad(palette: Palette): string {
  const avocado =
    '<ellipse rx="40" ry="30" fill="#e3eda0" stroke="#3f7a3a" stroke-width="5"/><circle r="14" fill="#8a5a35"/>';
  return drawPlaceSetting(
    palette,
    `<circle r="160" fill="#a8cf6b"/>${drawRing(16, 140, LEAF)}${drawRing(4, 84, avocado)}
    ${drawRing(4, 128, TOMATO)}${drawRing(4, 28, LEAF)}`,
  );
}

export function drawPizza(palette: Palette): string {
  const cheese = '<circle r="40" fill="#fdf0cf"/>';
  return drawPlaceSetting(
    palette,
    `<circle r="176" fill="#d9542f" stroke="#e6b36a" stroke-width="26"/>
    ${drawRing(7, 100, cheese)}${drawRing(5, 120, LEAF)}${drawRing(3, 36, LEAF)}`,
  );
}

export function drawCoffee(palette: Palette): string {
  const { light, highlight } = palette;
  const cup = `${drawPlate(200, light)}
    <rect x="110" y="-24" width="84" height="48" rx="24" fill="${highlight}" transform="rotate(${palette.seed * 28})"/>
    ${drawPlate(140, highlight)}<circle r="118" fill="#7a4522"/><circle r="104" fill="#b9793f"/>
    <path d="M0 72C-130-10-50-104 0-42 50-104 130-10 0 72" fill="#fff3df"/>
    <path d="M0 40C-72-8-30-56 0-18 30-56 72-8 0 40" fill="none" stroke="#d9a66c" stroke-width="7"/>`;
  const bean =
    '<ellipse rx="18" ry="12" fill="#4b2a17"/><path d="M-15 0h30" stroke="#a9714b" stroke-width="3"/>';
  return `${drawTablecloth(palette.secondary)}${moveShape(310, 300, cup)}
    ${moveShape(730, 230, drawPlate(160, light) + drawCroissant())}
    ${moveShape(660, 490, drawRing(5, 42, bean))}`;
}

export function drawBread(palette: Palette): string {
  const loaf = `<path d="M-96 0c-20-130 212-130 192 0z" fill="#b8733a"/>
    <path d="M-48-42l20-34M-8-42l20-38M32-38l18-32" stroke="#f6dcae" stroke-width="10" stroke-linecap="round"/>`;
  const baguette = `<rect x="-19" y="-210" width="38" height="200" rx="19" fill="#dc9d4e"/>
    <path d="M-8-168l16-14M-8-134l16-14M-8-100l16-14" stroke="#fbe9c6" stroke-width="7" stroke-linecap="round"/>`;
  const basket = `${repeatShape(3, index => `<g transform="rotate(${index * 17 - 17})">${baguette}</g>`)}
    <path d="M-76-76H76L60 0H-60z" fill="${palette.primary}"/>`;
  const goods = [loaf, basket, moveShape(0, -54, drawCroissant())];
  return `${drawTablecloth(palette.wall)}
    ${repeatShape(8, index => moveShape(135 + (index % 4) * 230, index < 4 ? 255 : 520, goods[(index + palette.seed) % goods.length] ?? loaf))}
    <path d="M0 266h960M0 531h960" stroke="${palette.dark}" stroke-width="22"/>`;
}

export function drawDrinks(palette: Palette): string {
  const { secondary, highlight, light } = palette;
  const bottles = repeatShape(13, index =>
    moveShape(
      48 + index * 72,
      200,
      `<path d="M-22 0v-90l14-24v-40H8v40l14 24V0z" fill="${pickColor(palette, index)}" opacity=".5"/>`,
      0.75 + getNoise(palette, index + 30) * 0.35,
    ),
  );
  const glassStroke = `fill="none" stroke="${light}" stroke-width="7" stroke-linejoin="round" stroke-linecap="round"`;
  const martini = `<path d="M-72-216H72L0-130z" fill="${highlight}"/><circle cx="10" cy="-190" r="14" fill="#6a994e"/>
    <path d="M0-130l-94-112H94L0-130V0M-50 0H50" ${glassStroke}/>`;
  const highball = `<path d="M-56-200H56L48 0h-96z" fill="${secondary}"/><circle cx="-58" cy="-236" r="38" fill="#f79d2a"/>
    <path d="M-36-180h40v40h-40zM-6-124h40v40H-6z" fill="#fff" opacity=".4"/>
    <path d="M-58-240H58L48 0h-96zM14-60l24-230 34-14" ${glassStroke}/>`;
  const wine = `<path d="M-64-180H64C60-90-60-90-64-180" fill="#b92d50"/>
    <path d="M0-110c-80-6-70-90-50-146H50c20 56 30 140-50 146V0M-46 0h92" ${glassStroke}/>`;
  return `${drawBackground(palette.dark)}${bottles}
    <path d="M0 200h960v12H0zM0 510h960v90H0z" fill="${WOOD_COLOR}"/>
    ${moveShape(240, 525, martini)}${moveShape(490, 525, highball)}${moveShape(725, 525, wine)}`;
}

export function drawMarket(palette: Palette): string {
  const crates = repeatShape(8, crateIndex => {
    const color =
      PRODUCE_COLORS[(crateIndex * 2 + palette.seed) % PRODUCE_COLORS.length];
    const fruit = `<circle r="25" fill="${color}"/><circle cx="-8" cy="-9" r="7" fill="#fff" opacity=".35"/>`;
    const crate = `${repeatShape(3, index => moveShape(54 + index * 48, -48, fruit))}
      ${repeatShape(4, index => moveShape(30 + index * 48, -12, fruit))}
      <path d="M0 0h204v42H0zM0 48h204v42H0z" fill="#d9a66c"/>
      <rect x="72" y="24" width="60" height="40" rx="5" fill="${palette.light}"/>`;
    return moveShape(
      36 + (crateIndex % 4) * 228,
      crateIndex < 4 ? 270 : 460,
      crate,
    );
  });
  return `${drawBackground(palette.wall)}<rect y="300" width="960" height="300" fill="${palette.dark}"/>
    ${crates}${moveShape(0, 0, drawAwning(palette, 12), 4 / 3)}`;
}
