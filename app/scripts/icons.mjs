// Draws the phones' icon files from web/public/icon.svg. Run it after changing that.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const inApp = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

const rounded = await readFile(inApp('web/public/icon.svg'), 'utf8');
const square = rounded.replace(/(<rect id="ground"[^>]*) rx="\d+"/, '$1');
const bib = rounded.replace(/<rect id="ground"[^>]*>/, '');
// An adaptive icon is 108 units wide, and a launcher shows the middle 72.
const adaptiveBib = bib.replace(/viewBox="[^"]*"/, 'viewBox="0 0 108 108"');

const IOS = 'ios/RunningClub/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const pictures = [
  // The App Store refuses an icon with an alpha channel.
  {
    file: `${IOS}/AppIcon.appiconset/icon.png`,
    svg: square,
    size: 1024,
    opaque: true,
  },
  { file: `${IOS}/LaunchBib.imageset/bib@2x.png`, svg: bib, size: 400 },
  { file: `${IOS}/LaunchBib.imageset/bib@3x.png`, svg: bib, size: 600 },
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const stem = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    return [
      { file: `${stem}.png`, svg: rounded, size: 48 * scale },
      { file: `${stem}_foreground.png`, svg: adaptiveBib, size: 108 * scale },
    ];
  }),
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
});
const page = await browser.newPage();
for (const { file, svg, size, opaque } of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0;display:grid">${svg}</body>`);
  await page.screenshot({ path: inApp(file), omitBackground: !opaque });
}
await browser.close();
