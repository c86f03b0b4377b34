import { type ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { BodySection } from '@/components/Message/BodySection';
import { ScheduleSection } from '@/components/Routine/ScheduleSection';
import { SenderNameField } from '@/components/Thread/SenderNameField';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { FormSection } from '@/components/ui/FormSection';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow, ToggleRow } from '@/components/ui/SettingsRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRoutineEditor } from '@/hooks/useRoutineEditor';
import type { Routine, WithSender } from '@/types/entities';

const DELETE_QUESTION = { title: 'Delete this routine?', message: 'The messages it has delivered stay in its thread.' };

interface RoutineEditorProps {
    title: string;
    source: WithSender<Routine> | null;
    isCopy: boolean;
}

export function RoutineEditor({ title, source, isCopy }: RoutineEditorProps): ReactNode {
    const navigation = useAppNavigation();

    const editor = useRoutineEditor(source, isCopy);
    const { form } = editor;
    const isStored = source !== null && !isCopy;

    return (
        <FormProvider {...form}>
            <EditorFrame
                editor={editor}
                title={title}
                deleteQuestion={isStored ? DELETE_QUESTION : undefined}
                hasUnsavedChanges={form.formState.isDirty}
            >
                <BodySection
                    placeholder="Something worth hearing again…"
                    autoFocus={source === null}
                />
                <ScheduleSection />
                <FormSection
                    title="From"
                    icon="user"
                >
                    <SenderNameField />
                </FormSection>
                <SettingsCard>
                    <Controller
                        control={form.control}
                        name="active"
                        render={({ field }) => (
                            <ToggleRow
                                icon="power"
                                tone="brand"
                                label="Active"
                                value={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                    {isStored && (
                        <SettingsRow
                            icon="copy"
                            tone="brand"
                            label="Add another time"
                            detail="A copy in the same thread"
                            onPress={() => navigation.replace('RoutineEditor', { copyOf: source.id })}
                        />
                    )}
                </SettingsCard>
            </EditorFrame>
        </FormProvider>
    );
}
