import { chromium } from "@playwright/test";

import { COLORS } from "../constants/colors";
import { LOGO_PATHS } from "../constants/logo";
import { getChromiumLaunchOptions } from "./chromium";

const GRADIENT = `linear-gradient(${COLORS.backgroundTop}, ${COLORS.background} 75%)`;
// A themed Android icon is one colour, in which the track would close the ring.
const MONOCHROME_PATHS = LOGO_PATHS.slice(1).map((path) => ({
  ...path,
  stroke: "white",
}));

// Android shows only the middle two thirds of an adaptive icon, so its logo is smaller.
const ICONS = [
  { filePath: "assets/icon.png", logoScale: 0.68, background: GRADIENT },
  { filePath: "assets/adaptiveIconForeground.png", logoScale: 0.46 },
  {
    filePath: "assets/adaptiveIconBackground.png",
    logoScale: 0,
    background: GRADIENT,
  },
  {
    filePath: "assets/adaptiveIconMonochrome.png",
    logoScale: 0.46,
    paths: MONOCHROME_PATHS,
  },
  { filePath: "assets/splashIcon.png", logoScale: 0.9 },
  {
    filePath: "fastlane/metadata/android/en-US/images/icon.png",
    logoScale: 0.68,
    background: GRADIENT,
    size: 512,
  },
];

function renderIconHtml({
  logoScale,
  background = "none",
  paths = LOGO_PATHS,
}) {
  const pathElements = paths.map(
    ({ d, stroke, strokeWidth }) =>
      `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" />`,
  );
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg viewBox="0 0 100 100" style="width: ${100 * logoScale}vw" fill="none" stroke-linecap="round">
        ${pathElements.join("")}
      </svg>
    </body>`;
}

async function generateIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { filePath, size = 1024, ...icon } of ICONS) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({ path: filePath, omitBackground: !icon.background });
  }
  await browser.close();
}

generateIcons();
