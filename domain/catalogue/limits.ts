/** Applies separately to a business's activities and facilities, archived ones included. */
export const MAX_CATALOGUE_ITEMS = 200;

/** Each weekday of a weekly class is one series. */
export const MAX_RUNNING_SERIES = 300;

/** How far ahead a class or a series may start. */
export const MAX_ADVANCE_DAYS = 365;
