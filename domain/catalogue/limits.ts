/** Applies separately to a business's activities and facilities, archived ones included. */
export const MAX_CATALOGUE_ITEMS = 200;
