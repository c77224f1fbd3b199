/** Renders every PNG in mobile/assets from mobile/assets/logo.svg. */
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = 'mobile/assets';

const SQUARE_CSS = '#background { rx: 0 }';
const WHITE_CSS = '#mark circle { fill: #FFFFFF }';
const DARK_THEME_CSS = `
  #background { fill: #5EEAD4 }
  #mark path { stroke: #0A1416 }
  #mark circle { fill: #0F766E }`;

/** Fits the mark into the central 66 of 108 dp that no Android launcher mask crops. */
const ADAPTIVE_ICON_SCALE = 0.62;
/** Fills the 24 dp status bar icon, except for its 2 dp margin. */
const NOTIFICATION_ICON_SCALE = 1.2;

function isolateMark(scale: number): string {
  return `#background { display: none } #mark { scale: ${scale}; transform-origin: center }`;
}

const ICONS = [
  { fileName: 'logo.png', sizePx: 112, css: '' },
  { fileName: 'icon.png', sizePx: 1024, css: SQUARE_CSS },
  { fileName: 'icon-dark.png', sizePx: 1024, css: isolateMark(1) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, css: isolateMark(ADAPTIVE_ICON_SCALE) },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    css: isolateMark(ADAPTIVE_ICON_SCALE) + WHITE_CSS,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    css: isolateMark(NOTIFICATION_ICON_SCALE) + WHITE_CSS,
  },
  { fileName: 'splash.png', sizePx: 512, css: '' },
  { fileName: 'splash-dark.png', sizePx: 512, css: DARK_THEME_CSS },
];

async function generateIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, css } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
      );
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
