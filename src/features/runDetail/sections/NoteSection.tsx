import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { AppState, StyleSheet } from "react-native";

import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { TextField } from "@/src/features/components/TextField";

const MAX_NOTE_LENGTH = 500;

type Props = { title: string; savedNote: string; onSave(note: string): void };

/** Saves on blur, on unmount, and when the app leaves the foreground. */
export function NoteSection({ title, savedNote, onSave }: Props): ReactElement {
    const [draft, setDraft] = useState(savedNote);

    function saveDraft(): void {
        if (draft !== savedNote) onSave(draft);
    }

    function deleteNote(): void {
        setDraft("");
        onSave("");
    }

    const saveLatestDraft = useEffectEvent(saveDraft);
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) => {
            if (state !== "active") saveLatestDraft();
        });
        return () => {
            subscription.remove();
            saveLatestDraft();
        };
    }, []);

    return (
        <Card title={title} detail={`${draft.length} of ${MAX_NOTE_LENGTH}`}>
            <TextField
                aria-label={title}
                placeholder="How did it feel?"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={draft}
                onChangeText={setDraft}
                onBlur={saveDraft}
                style={styles.input}
            />
            {draft !== "" && (
                <Button label="Delete note" variant="destructive" onPress={deleteNote} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    // A growing field would extend under the keyboard, so long text scrolls inside it.
    input: { height: 120, textAlignVertical: "top" },
});
