import { getRunCharacter } from "@/src/utils/runs/runCharacter";

test.each([
    ["Z4+Z5 at 15%", "hard", [8500, 0, 0, 1000, 500]],
    ["Z4+Z5 at 14.99%", "mixed", [8501, 0, 0, 1000, 499]],
    ["Z3 at 25%", "moderate", [7500, 0, 2500, 0, 0]],
    ["Z3 at 24.99%", "mixed", [7501, 0, 2499, 0, 0]],
    ["Z1+Z2 at 90%", "easy", [4000, 5000, 1000, 0, 0]],
    ["Z1+Z2 at 89.99%", "mixed", [4000, 4999, 1001, 0, 0]],
    ["Z3 at 50% with Z4 at 20%", "hard", [3000, 0, 5000, 2000, 0]],
])("%s is %s", (_, expected, zoneSec) => {
    expect(getRunCharacter(zoneSec)).toBe(expected);
});
