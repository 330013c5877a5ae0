/** An error in a file or in one row. Its message is shown to the user. */
export class ImportError extends Error {}
