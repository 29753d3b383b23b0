import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getVerdict, getVerdictTone } from "@/src/utils/zones/verdict";
import { toSeconds } from "@/tests/support/builders";

test.each([
    ["no time", "tooLittleData", [0, 0, 0, 0, 0]],
    ["29 min 59 s", "tooLittleData", [1799, 0, 0, 0, 0]],
    ["30 min", "pyramidal", [1800, 0, 0, 0, 0]],
    ["Z4+Z5 at 25%", "pyramidal", [3000, 2500, 2000, 1500, 1000]],
    ["Z4+Z5 at 25.01%", "topHeavy", [2999, 2500, 2000, 1500, 1001]],
    ["Z3 at 20%", "pyramidal", [5000, 3000, 2000, 0, 0]],
    ["Z3 at 20.01%", "middleHeavy", [4999, 3000, 2001, 0, 0]],
    ["Z3 and Z4+Z5 both over their limits", "topHeavy", [4000, 0, 3000, 3000, 0]],
    ["Z1+Z2 at 75% with Z4+Z5 over Z3", "polarized", [7000, 500, 500, 2000, 0]],
    ["Z1+Z2 at 74.99% with Z4+Z5 over Z3", "unbalanced", [6999, 500, 501, 2000, 0]],
    ["Z4+Z5 equal to Z3", "pyramidal", [5000, 3000, 1000, 600, 400]],
    ["Z4+Z5 one second over Z3", "polarized", [5000, 3000, 1000, 601, 400]],
    ["Z2 equal to Z1", "pyramidal", [4000, 4000, 1000, 0, 0]],
    ["Z2 one second over Z1", "unbalanced", [4000, 4001, 1000, 0, 0]],
])("%s is %s", (_, expected, zoneSec) => {
    expect(getVerdict(zoneSec)).toBe(expected);
});

test.each(["pyramidal", "polarized"])("the %s ideal has its own verdict", (targetModel) => {
    expect(getVerdict(toSeconds(IDEAL_ZONE_PCT[targetModel]))).toBe(targetModel);
});

test.each([
    ["pyramidal", "pyramidal", "success"],
    ["polarized", "polarized", "success"],
    ["polarized", "pyramidal", "neutral"],
    ["middleHeavy", "pyramidal", "warning"],
    ["topHeavy", "polarized", "warning"],
    ["unbalanced", "pyramidal", "neutral"],
    ["tooLittleData", "pyramidal", "neutral"],
])("%s against a %s target has the %s tone", (verdict, targetModel, expected) => {
    expect(getVerdictTone(verdict, targetModel)).toBe(expected);
});
