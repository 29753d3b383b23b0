import { existsSync } from "node:fs";
import path from "node:path";

/** Returns CHROMIUM_PATH, or else the first `chromium` on PATH. */
export function findChromium(): string {
    const candidates = (process.env.PATH ?? "")
        .split(path.delimiter)
        .map((directory: string) => path.join(directory, "chromium"));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) throw new Error("No chromium on PATH, and CHROMIUM_PATH is not set");
    return executablePath;
}
