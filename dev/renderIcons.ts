// Renders every app icon from src/assets/logo.svg. Needs rsvg-convert. The results are committed.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSET_DIRECTORY = 'ios/Chalkmark/Images.xcassets';

// The logo is one <rect> (the tile) and one <path> (the tick) in a 64 × 64 view box.
const TILE_PATTERN = /<rect [^>]*\/>/;
const TICK_PATTERN = /<path [^>]*\/>/;
const logo = readFileSync('src/assets/logo.svg', 'utf8');

function createVariant(cornerRadius: number, tickScale: number): string {
  return logo
    .replace(/rx="\d+"/, `rx="${cornerRadius}"`)
    .replace(
      TICK_PATTERN,
      `<g transform="translate(32 32) scale(${tickScale}) translate(-32 -32)">$&</g>`,
    );
}

function renderPng(svg: string, sizePx: number, outputPath: string): void {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  execFileSync(
    'rsvg-convert',
    [`--width=${sizePx}`, `--height=${sizePx}`, `--output=${outputPath}`],
    {input: svg},
  );
}

const squareIcon = createVariant(0, 0.92);
const roundIcon = createVariant(32, 0.85);
// A launcher may crop an adaptive icon to a circle of 66 of its 108 dp.
const adaptiveIcon = createVariant(0, 0.56);

renderPng(logo, 64, 'web/public/favicon.png');
renderPng(logo, 192, 'web/public/icon-192.png');
renderPng(logo, 512, 'web/public/icon-512.png');
renderPng(createVariant(0, 0.72), 512, 'web/public/icon-maskable-512.png');
renderPng(squareIcon, 180, 'web/public/apple-touch-icon.png');

renderPng(
  squareIcon,
  1024,
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
);
renderPng(
  logo,
  288,
  `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo.png`,
);

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  renderPng(logo, 48 * scale, `${prefix}.png`);
  renderPng(roundIcon, 48 * scale, `${prefix}_round.png`);
  renderPng(
    adaptiveIcon.replace(TILE_PATTERN, ''),
    108 * scale,
    `${prefix}_foreground.png`,
  );
  renderPng(
    adaptiveIcon.replace(TICK_PATTERN, ''),
    108 * scale,
    `${prefix}_background.png`,
  );
}
