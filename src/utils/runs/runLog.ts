import type { Run, RunAnnotation, RunEntry, RunLog } from "@/src/types/runs.types";
import { getLengthMs, overlapsHalfOfLonger } from "@/src/utils/periods/intervals";
import { mergeDuplicates } from "@/src/utils/runs/duplicates";
import { listEntries } from "@/src/utils/runs/runQueries";

type AnnotationsByRunId = ReadonlyMap<string, RunAnnotation>;

function createEntry(run: Run, annotation: RunAnnotation | undefined): RunEntry {
    const note = annotation?.note ?? "";
    return { run, note, excluded: annotation?.excluded ?? false, recordingCount: 1 };
}

/** Returns the recordings of the annotated run, under any id. */
function listRecordings(entries: RunLog, annotation: RunAnnotation): RunEntry[] {
    // A run that starts more than one annotation length earlier cannot overlap it by half.
    const startMs = annotation.startMs - getLengthMs(annotation);
    return listEntries(entries, { startMs, endMs: annotation.endMs }).filter(({ run }) =>
        overlapsHalfOfLonger(run, annotation),
    );
}

/** Gives each entry, in place, the newest annotation made on any recording of the same run. */
function inheritAnnotations(entries: RunLog, annotations: AnnotationsByRunId): void {
    const inherited = new Map<string, RunAnnotation>();
    for (const annotation of annotations.values()) {
        for (const entry of listRecordings(entries, annotation)) {
            const current = inherited.get(entry.run.id) ?? annotations.get(entry.run.id);
            if (current && current.updatedAtMs >= annotation.updatedAtMs) continue;
            inherited.set(entry.run.id, annotation);
            entry.note = annotation.note;
            entry.excluded = annotation.excluded;
        }
    }
}

/** Joins runs with their annotations and drops duplicates. `sortedRuns` ascend by start time. */
export function buildRunLog(sortedRuns: readonly Run[], annotations: AnnotationsByRunId): RunLog {
    const entries = sortedRuns.map((run) => createEntry(run, annotations.get(run.id)));
    inheritAnnotations(entries, annotations);
    return mergeDuplicates(entries).sort(
        (first, second) => first.run.periodTimeMs - second.run.periodTimeMs,
    );
}
