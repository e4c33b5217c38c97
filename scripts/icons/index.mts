import { chromium } from "@playwright/test";
import { chromiumLaunchOptions } from "../support/chromium";
import { ADAPTIVE_MARGIN, roundel, seaAndMoon, silhouette, sky, toSvg } from "./mark";

const IMAGES = [
  { name: "icon", drawing: sky + seaAndMoon, pixels: 1024, margin: 0 },
  { name: "android-background", drawing: sky, pixels: 1024, margin: ADAPTIVE_MARGIN },
  { name: "android-foreground", drawing: seaAndMoon, pixels: 1024, margin: ADAPTIVE_MARGIN },
  { name: "android-monochrome", drawing: silhouette, pixels: 1024, margin: ADAPTIVE_MARGIN },
  { name: "splash", drawing: roundel, pixels: 1024, margin: 0 },
  { name: "favicon", drawing: roundel, pixels: 48, margin: 0 },
];

const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const { name, drawing, pixels, margin } of IMAGES) {
    const path = `assets/${name}.png`;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<body style="margin: 0">${toSvg(drawing, margin)}</body>`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
} finally {
  await browser.close();
}
