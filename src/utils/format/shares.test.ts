import * as fc from "fast-check";

import { formatEasyShare, formatShare, formatZoneShare } from "@/src/utils/format/shares";
import { getRunCharacter } from "@/src/utils/runs/runCharacter";
import { getVerdict } from "@/src/utils/zones/verdict";
import { getZonePct } from "@/src/utils/zones/zoneValues";

test.each([
    [20.4, "zone3", 0, "20.4%"],
    [20.01, "zone3", 1, "20.1%"],
    [19.96, "zone3", 0, "20%"],
    [24.96, "zone3", 1, "24.9%"],
    [14.96, "hard", 1, "14.9%"],
    [14.96, "zone3", 1, "15.0%"],
    [0.2, "hard", 0, "<1%"],
])(
    "%d percent of %s time with %i decimals is %s",
    (sharePct, intensity, decimalCount, expected) => {
        expect(formatShare(sharePct, intensity, decimalCount)).toBe(expected);
    },
);

test.each([
    [[7996, 0, 2004, 0, 0], "79.9%"],
    [[5000, 3000, 2000, 0, 0], "80.0%"],
    [[581, 0, 419, 0, 0], "58.1%"],
])("the easy share of %j seconds is %s", (zoneSec, expected) => {
    expect(formatEasyShare(zoneSec, 1)).toBe(expected);
});

test("no displayed share contradicts the verdict or the character", () => {
    // Of 100,000 s, so that 600 s around a limit are 0.6 percentage points.
    const secondsNearLimit = fc
        .tuple(fc.constantFrom(1, 5, 10, 15, 20, 25), fc.integer({ min: -600, max: 600 }))
        .map(([limitPct, offsetSec]) => limitPct * 1000 + offsetSec);

    const property = fc.property(
        secondsNearLimit,
        secondsNearLimit,
        fc.constantFrom(0, 1),
        (zone3Sec, hardSec, decimalCount) => {
            const zoneSec = [100_000 - zone3Sec - hardSec, 0, zone3Sec, hardSec, 0];
            const [zone1Pct, zone3Pct, hardPct] = [0, 2, 3].map((zoneIndex) =>
                parseFloat(
                    formatZoneShare(getZonePct(zoneSec), zoneIndex, decimalCount).replace("<", ""),
                ),
            );
            const easyPct = parseFloat(formatEasyShare(zoneSec, decimalCount));

            const displayedVerdicts = {
                topHeavy: hardPct > 25,
                middleHeavy: hardPct <= 25 && zone3Pct > 20,
            };
            const verdict = getVerdict(zoneSec);
            expect(displayedVerdicts).toEqual({
                topHeavy: verdict === "topHeavy",
                middleHeavy: verdict === "middleHeavy",
            });

            for (const pct of [zone1Pct, easyPct]) {
                const rules = {
                    hard: hardPct >= 15,
                    moderate: zone3Pct >= 25,
                    easy: pct >= 90,
                    mixed: true,
                };
                expect(Object.keys(rules).find((name) => rules[name])).toBe(
                    getRunCharacter(zoneSec),
                );
            }
        },
    );
    fc.assert(property, { seed: 4, numRuns: 2000 });
});
