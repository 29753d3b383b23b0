import { parseTypedInteger } from "@/src/utils/input/numberInput";

test.each([
    "185",
    " 185 ",
    "18 5",
    "\u200F185\u00A0",
    "0185",
    "185 bpm",
    "185BPM",
    "185.0",
    "185,",
    "184,6",
    "１８５",
    "١٨٥",
    "١٨٥٫٢",
    "१८५",
    "๑๘๕",
])("%j parses as 185", (text) => {
    expect(parseTypedInteger(text)).toBe(185);
});

test.each(["abc", "-185", "1e2", "0xB9", "180-190", "1,8,5"])("%j is not a number", (text) => {
    expect(parseTypedInteger(text)).toBeNaN();
});

test("white space alone is blank", () => {
    expect(parseTypedInteger("  ")).toBeNull();
});
