import { useSession } from '../contexts/SessionContext';
import type { Database } from '../lib/database/database';

/** Binds a repository function to the account's database. */
export function useDatabaseAction<Arguments extends unknown[], Result>(
  action: (database: Database, ...actionArguments: Arguments) => Promise<Result>,
): (...actionArguments: Arguments) => Promise<Result> {
  const { database } = useSession();
  return (...actionArguments) => action(database, ...actionArguments);
}
