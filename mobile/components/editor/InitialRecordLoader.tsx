import { useState, type ReactNode } from 'react';
import { useRecord } from '../../hooks/useRecords';
import type { LocalRecord } from '../../types/records';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

type EditableType = 'client' | 'procedure' | 'product' | 'transaction';

interface InitialRecordLoaderProps<Type extends EditableType> {
  recordType: Type;
  /** Undefined for a new record; `children` then receives null. */
  id: string | undefined;
  children(initialRecord: LocalRecord<Type> | null): ReactNode;
}

/** Loads the record that an editor opens with. Later changes by sync neither replace it nor unmount the form. */
export function InitialRecordLoader<Type extends EditableType>(props: InitialRecordLoaderProps<Type>): ReactNode {
  const { recordType, id, children } = props;
  const query = useRecord(recordType, id);
  const [initialRecord, setInitialRecord] = useState<LocalRecord<Type> | null>(null);
  if (!initialRecord && query.data && query.data.deletedAt === null) setInitialRecord(query.data);

  if (id !== undefined && !initialRecord) return <UnavailableRecordScreen noun={recordType} query={query} />;
  return children(initialRecord);
}
