// Renders each assets/*.svg to a PNG of the same name, at the SVG's width and height.
const { readdirSync } = require("node:fs");
const path = require("node:path");
const { pathToFileURL } = require("node:url");

const { chromium } = require("@playwright/test");

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");

async function renderAssets() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const file of readdirSync(ASSETS_DIRECTORY).filter((name) => name.endsWith(".svg"))) {
    const sourcePath = path.join(ASSETS_DIRECTORY, file);
    const outputPath = sourcePath.replace(/\.svg$/, ".png");
    await page.goto(pathToFileURL(sourcePath).href);
    await page.locator("svg").screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

renderAssets();
