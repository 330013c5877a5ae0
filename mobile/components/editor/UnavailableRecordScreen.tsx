import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NOT_DOWNLOADED_LABEL } from '../../lib/domain/labels';
import type { RecordMetadata } from '../../types/records';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface UnavailableRecordScreenProps {
  /** Such as "client". */
  noun: string;
  query: UseQueryResult<RecordMetadata | null>;
}

/** Replaces a screen whose record is loading, failed to load, has not been synced yet or is deleted. */
export function UnavailableRecordScreen({ noun, query }: UnavailableRecordScreenProps): ReactNode {
  const navigation = useNavigation();
  const backAction = { label: 'Go back', onPress: navigation.goBack };
  return (
    <Screen>
      <StackHeader />
      {query.data === undefined && <QueryFallback queries={[query]} />}
      {query.data === null && (
        <EmptyState
          icon="cloud-download-outline"
          title={NOT_DOWNLOADED_LABEL}
          message={`This ${noun} will appear once this phone has finished syncing.`}
          secondaryAction={backAction}
        />
      )}
      {query.data && (
        <EmptyState
          icon="trash-outline"
          title={`This ${noun} was deleted`}
          message="That may have happened on another device."
          secondaryAction={backAction}
        />
      )}
    </Screen>
  );
}
