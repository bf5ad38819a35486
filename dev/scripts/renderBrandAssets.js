// Renders the PNG files in assets/ from logo.svg, with the Chromium on PATH.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
const IMAGE_SIZE = 1024;

// Android shows the central 66 of 108 units of an adaptive icon under every mask.
const ADAPTIVE_STYLE = '#background { display: none } #mark { scale: 0.54 }';

const IMAGES = [
  // iOS applies its own corner mask and rejects an alpha channel.
  { fileName: 'icon.png', style: '#background { rx: 0 } #mark { scale: 0.94 }', isOpaque: true },
  { fileName: 'adaptive-icon.png', style: ADAPTIVE_STYLE },
  { fileName: 'monochrome-icon.png', style: `${ADAPTIVE_STYLE} #mark * { fill: white }` },
  { fileName: 'splash-icon.png', style: '' },
];

async function renderBrandAssets() {
  const logo = fs.readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, style, isOpaque = false } of IMAGES) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } #mark { transform-origin: center } ${style}</style>${logo}`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
}

renderBrandAssets();
