import { mapCrashEvent } from "@/src/services/diagnostics/crashEvent.mapper";

test("a message line that resembles a stack frame is omitted", () => {
    const error = new Error("Note:\n  at the track 07:45:163");
    error.stack = `${error}\n    at saveNote (index.bundle:1:900)`;
    expect(mapCrashEvent(error).frames).toEqual([{ line: 1, column: 900 }]);
});

test("an error name that is not a class name is replaced", () => {
    const error = Object.assign(new Error(), { name: "163 bpm Error" });
    expect(mapCrashEvent(error).errorName).toBe("Error");
});

test("a thrown string is omitted", () => {
    expect(mapCrashEvent("Sore knee")).toEqual({
        type: "crash",
        errorName: "NonError",
        frames: [],
    });
});
