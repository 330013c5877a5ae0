import { useState, type ReactNode } from 'react';
import { TimeOffEditorSheet } from '../../../components/schedule/TimeOffEditorSheet';
import { TimeOffRow } from '../../../components/schedule/TimeOffRow';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/CardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PinnedFooter } from '../../../components/ui/PinnedFooter';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTimeOff } from '../../../hooks/useTimeOff';
import type { TimeOff } from '../../../types/records';

export function TimeOffScreen(): ReactNode {
  const currentTime = useCurrentTime();
  const timeOffQuery = useTimeOff(currentTime);
  const [editor, setEditor] = useState<{ timeOff?: TimeOff } | null>(null);
  const addAction = { label: 'Add time off', icon: 'add', onPress: () => setEditor({}) } as const;

  function renderContent(): ReactNode {
    if (!timeOffQuery.data) return <QueryFallback queries={[timeOffQuery]} />;
    if (timeOffQuery.data.length === 0) {
      return (
        <EmptyState
          icon="sunny-outline"
          title="No time off planned"
          message="Block an hour or a whole holiday. You’ll be warned before you book into it."
          action={addAction}
        />
      );
    }
    return (
      <>
        <CardList
          items={timeOffQuery.data}
          renderRow={(timeOff) => (
            <TimeOffRow timeOff={timeOff} currentTime={currentTime} onPress={() => setEditor({ timeOff })} />
          )}
        />
        <PinnedFooter>
          <Button {...addAction} />
        </PinnedFooter>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Time off" />
      {renderContent()}
      {editor && <TimeOffEditorSheet timeOff={editor.timeOff} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
