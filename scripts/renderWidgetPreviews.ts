// Draws the images that the Android widget gallery shows before a widget is placed.
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { findChromium } from "@/scripts/findChromium";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getWidgetContent, type WidgetName, type WidgetView } from "@/src/widgets/widgetContent";

const FONT_PATH = "node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";

const PREVIEWS: { name: WidgetName; path: string; width: number }[] = [
    { name: "DaysRun", path: "assets/days-run-preview.png", width: 140 },
    { name: "WeekShape", path: "assets/week-shape-preview.png", width: 280 },
];

const SNAPSHOT: WidgetSnapshot = {
    monthDaysRun: 12,
    monthDays: 30,
    monthEndMs: Infinity,
    weekZonePct: IDEAL_ZONE_PCT.pyramidal,
    weekVerdict: "pyramidal",
    weekEndMs: Infinity,
    targetModel: "pyramidal",
    requiredSetup: null,
    listedAtMs: 0,
    writtenAtMs: 0,
};

function buildBar(width: number, height: number, color: string, content = ""): string {
    return `<div style="width:${width}px;height:${height}px;border-radius:4px;background:${color}">${content}</div>`;
}

function buildBody(view: WidgetView): string {
    const { colors } = view;
    if (view.kind === "message") throw new Error(`SNAPSHOT gives the message "${view.message}"`);
    if (view.kind === "month") {
        return `<div style="display:grid;gap:4px;margin:auto">
            <div style="font-size:32px">${view.count}</div><div style="font-size:14px">${view.caption}</div>
            ${buildBar(view.trackWidth, 8, colors.mutedFill, buildBar(view.fillWidth, 8, colors.accentText))}
            <div style="font-size:12px;color:${colors.secondaryText}">${view.footnote}</div></div>`;
    }
    const rows = view.rows.map(
        (row) => `<section style="height:${view.rowHeight}px">
            <div style="width:30px;color:${colors.secondaryText}">${row.label}</div>
            ${buildBar(row.barWidth, view.rowHeight - 3, row.color)}
            <div style="width:30px;text-align:right">${row.share}</div></section>`,
    );
    const chipStyle = `font-size:13px;padding:3px 10px;border-radius:12px;color:${view.verdict.text};background:${view.verdict.fill}`;
    return `<section style="font-size:15px;margin-bottom:6px">
        ${view.title}<div style="${chipStyle}">${view.verdict.label}</div></section>${rows.join("")}`;
}

async function renderPreviews(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ deviceScaleFactor: 3 });
    for (const { name, path, width } of PREVIEWS) {
        const view = getWidgetContent(name, SNAPSHOT, 0).light;
        await page.setContent(`<style>
            @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")}) }
            section { display: flex; align-items: center; justify-content: space-between }
            main { display: grid; align-content: center; box-sizing: border-box; width: ${width}px; height: 140px;
                padding: 0 12px; border-radius: 18px; font: 11px Inter; color: ${view.colors.text}; background: ${view.colors.card} }
            </style><main>${buildBody(view)}</main>`);
        await page.locator("main").screenshot({ path, omitBackground: true });
    }
    await browser.close();
}

void renderPreviews();
