/** Renders the launcher icons of both platforms, and the About page's icon, from assets/icon/app-icon.svg. */
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/icon/app-icon.svg';
const SOURCE_SIZE = 1024;
const ABOUT_ICON_SIZE = 336;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_LAYER_DP = 108;
const LEGACY_CORNER_RADIUS = 230;

/** Keeps the artwork inside the 66 dp circle that every launcher mask shows. */
const FOREGROUND_SCALE = 0.62;

/** Maps the dark board and cord to opaque, and the light lettering to transparent. */
const SILHOUETTE_FILTER = `<filter id="silhouette" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -3 0 0 3 -1"/>
</filter>`;

function setCss(svg: string, css: string): string {
  return svg.replace('</defs>', `${SILHOUETTE_FILTER}</defs><style>${css}</style>`);
}

function createForegroundLayer(svg: string, css = ''): string {
  const size = SOURCE_SIZE / FOREGROUND_SCALE;
  const origin = (SOURCE_SIZE - size) / 2;
  const paddedSvg = svg.replace(/viewBox="[^"]*"/, `viewBox="${origin} ${origin} ${size} ${size}"`);
  return setCss(paddedSvg, `#background { display: none } ${css}`);
}

function renderSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function renderAndroidIcons(svg: string): Promise<void> {
  const roundedSvg = svg.replace('id="background"', `id="background" rx="${LEGACY_CORNER_RADIUS}"`);
  const icons = [
    { name: 'ic_launcher', svg: roundedSvg, sizeDp: LEGACY_ICON_DP },
    { name: 'ic_launcher_background', svg: setCss(svg, '#foreground { display: none }') },
    { name: 'ic_launcher_foreground', svg: createForegroundLayer(svg) },
    {
      name: 'ic_launcher_monochrome',
      svg: createForegroundLayer(svg, '#foreground { filter: url(#silhouette) }'),
    },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const icon of icons) {
      const image = renderSvg(icon.svg, (icon.sizeDp ?? ADAPTIVE_LAYER_DP) * scale);
      await writePng(image, `android/app/src/main/res/mipmap-${density}/${icon.name}.png`);
    }
  }
}

async function renderAppIcons(): Promise<void> {
  const svg = await readFile(SOURCE_PATH, 'utf8');
  await renderAndroidIcons(svg);
  // App Store Connect rejects an icon that has an alpha channel.
  const iosIcon = renderSvg(svg, SOURCE_SIZE).removeAlpha();
  await writePng(iosIcon, 'ios/MenuBoard/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  await writePng(renderSvg(svg, ABOUT_ICON_SIZE).removeAlpha(), 'assets/icon/app-icon.png');
}

void renderAppIcons();
