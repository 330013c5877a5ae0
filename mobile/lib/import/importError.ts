/** A fault of a file or of one row. Its message is shown to the user. */
export class ImportError extends Error {}
