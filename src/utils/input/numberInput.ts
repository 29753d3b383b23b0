// The code point of 0 in each script that a phone's number pad can type, from Arabic to Mongolian.
const ZERO_CODES = [
    0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6,
    0xe50, 0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810,
];

// White space, and the zero-width and direction marks that right-to-left keyboards insert.
const IGNORED_PATTERN = /[\s\u200B-\u200F\u061C]/g;
const NUMBER_PATTERN = /^(\d+)(?:[.,\u066B](\d*))?(?:bpm|years?|yrs?)?$/i;

function convertDigit(character: string): string {
    const code = character.charCodeAt(0);
    const zeroCode = ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
    return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns the nearest integer, `null` for blank `text`, or `NaN` if it is not a number. */
export function parseTypedInteger(text: string): number | null {
    const normalized = text
        .normalize("NFKC")
        .replace(IGNORED_PATTERN, "")
        .replace(/\D/g, convertDigit);
    if (normalized === "") return null;
    const match = NUMBER_PATTERN.exec(normalized);
    return match ? Math.round(Number(`${match[1]}.${match[2] ?? ""}`)) : NaN;
}
