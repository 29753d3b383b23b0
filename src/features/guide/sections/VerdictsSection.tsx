import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { VerdictExample } from "@/src/features/guide/components/VerdictExample";
import type { Verdict, ZoneValues } from "@/src/types/zones.types";
import { VERDICT_LABELS } from "@/src/utils/format/labels";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import {
    MAX_HARD_PCT,
    MAX_ZONE_3_PCT,
    MIN_POLARIZED_EASY_PCT,
    MIN_VERDICT_MINUTES,
} from "@/src/utils/zones/verdict";

/** In the order in which `getVerdict` tests them. */
const EXAMPLES: { verdict: Verdict; rule: string; zonePct: ZoneValues }[] = [
    {
        verdict: "tooLittleData",
        rule: `Under ${MIN_VERDICT_MINUTES} minutes of heart rate.`,
        zonePct: [12, 6, 0, 0, 0],
    },
    {
        verdict: "topHeavy",
        rule: `Over ${MAX_HARD_PCT}% in Zones 4 and 5.`,
        zonePct: [20, 20, 12, 33, 15],
    },
    {
        verdict: "middleHeavy",
        rule: `Over ${MAX_ZONE_3_PCT}% in Zone 3.`,
        zonePct: [18, 26, 48, 6, 2],
    },
    {
        verdict: "polarized",
        rule: `At least ${MIN_POLARIZED_EASY_PCT}% easy, and more time in Zones 4 and 5 than in Zone 3.`,
        zonePct: IDEAL_ZONE_PCT.polarized,
    },
    {
        verdict: "pyramidal",
        rule: "Each zone is at least as wide as the one above it.",
        zonePct: IDEAL_ZONE_PCT.pyramidal,
    },
    {
        verdict: "unbalanced",
        rule: "Any other shape. Often Zone 2 is just wider than Zone 1, and both are easy.",
        zonePct: [25, 60, 10, 3, 2],
    },
];

export function VerdictsSection(): ReactElement {
    return (
        <Card title="Verdicts">
            <AppText>
                A week, month or year gets the first of these that fits. It turns green when it is
                the target model that you chose in Settings.
            </AppText>
            {EXAMPLES.map(({ verdict, rule, zonePct }) => (
                <VerdictExample
                    key={verdict}
                    label={VERDICT_LABELS[verdict]}
                    rule={rule}
                    zonePct={zonePct}
                />
            ))}
        </Card>
    );
}
