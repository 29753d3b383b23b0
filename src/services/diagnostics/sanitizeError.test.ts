import { sanitizeError } from "@/src/services/diagnostics/sanitizeError";

test("a message line that resembles a stack frame is omitted", () => {
    const error = new Error("Note:\n  at the track 07:45:163");
    error.stack = `${error}\n    at saveNote (index.bundle:1:900)`;
    expect(sanitizeError(error).frames).toEqual([{ line: 1, column: 900 }]);
});

test("an error name that is not a class name is replaced", () => {
    const error = Object.assign(new Error(), { name: "163 bpm Error" });
    expect(sanitizeError(error).errorName).toBe("Error");
});

test("a thrown string is omitted", () => {
    expect(sanitizeError("Sore knee")).toEqual({
        errorName: "NonError",
        frames: [],
    });
});
