import { chromium } from "@playwright/test";

import config from "@/app.config";
import { findChromium } from "@/scripts/findChromium";
import { ZONE_COLORS } from "@/src/theme/colors";
import { LOGO_BAR_WIDTHS } from "@/src/theme/tokens";

const CANVAS_SIZE = 1024;

type IconSpec = { path: string; logoWidth: number; background?: string; barColor?: string };

// Android crops adaptive and splash icons to a circle, so their logo is smaller.
const ICONS: IconSpec[] = [
    {
        path: "assets/icon.png",
        logoWidth: 700,
        background: config.android?.adaptiveIcon?.backgroundColor,
    },
    { path: "assets/adaptive-icon.png", logoWidth: 440 },
    { path: "assets/monochrome-icon.png", logoWidth: 440, barColor: "#000000" },
];

function buildSvg({ logoWidth, background = "transparent", barColor }: IconSpec): string {
    const rowHeight = logoWidth * 0.18;
    const barHeight = rowHeight * 0.8;
    const bars = LOGO_BAR_WIDTHS.map((widthPct, zoneIndex) => {
        const width = (logoWidth * widthPct) / 100;
        const x = (CANVAS_SIZE - width) / 2;
        // The middle bar sits above the centre, to balance the wide base.
        const y = (CANVAS_SIZE - barHeight) / 2 + (1.8 - zoneIndex) * rowHeight;
        const fill = barColor ?? ZONE_COLORS[zoneIndex];
        return `<rect x="${x}" y="${y}" width="${width}" height="${barHeight}" rx="${barHeight * 0.3}" fill="${fill}"/>`;
    });
    return `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" style="background:${background}">${bars.join("")}</svg>`;
}

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const icon of ICONS) {
        await page.setContent(buildSvg(icon));
        await page.locator("svg").screenshot({ path: icon.path, omitBackground: !icon.background });
    }
    await browser.close();
}

void renderIcons();
