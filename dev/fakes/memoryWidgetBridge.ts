import type { WidgetBridge, WidgetSnapshot } from "@/src/types/widgets.types";

export function createMemoryWidgetBridge(): WidgetBridge & { snapshot: WidgetSnapshot | null } {
    return {
        snapshot: null,
        async publishSnapshot(snapshot) {
            this.snapshot = snapshot;
        },
        async clearSnapshot() {
            this.snapshot = null;
        },
    };
}
