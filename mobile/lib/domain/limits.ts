// The server enforces the same limits; tests/integration/limits.test.ts compares the two.
export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 10_000;
/** Exclusive. */
export const AMOUNT_UPPER_BOUND = 1e10;
export const PROCEDURE_DURATION_RANGE = { min: 5, max: 480 };
export const MAX_APPOINTMENT_DURATION_MIN = 1440;
export const SLOT_MINUTES_RANGE = { min: 5, max: 120 };
