/** The cursor of an account that has no records. */
export const INITIAL_CURSOR = '1970-01-01T00:00:00.000000Z';

/** Formats the column sync_cursor in SQL, because a JavaScript Date drops its microseconds. */
export const CURSOR_EXPRESSION = `to_char(sync_cursor AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
