/** The upper bound of every row number, stitch count and repeat count of a project. */
export const MAX_COUNT = 9999;
export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_REMINDER_COUNT = 20;
export const MAX_REMINDER_MESSAGE_LENGTH = 60;
export const MAX_HISTORY_LENGTH = 20;
export const MAX_PART_COUNT = 99;
export const MAX_PART_NAME_LENGTH = 60;
export const MAX_EXTRA_COUNTER_COUNT = 3;
export const MAX_DETAIL_LENGTH = 200;

export const COUNT_UNITS = ['row', 'round'] as const;
export type CountUnit = (typeof COUNT_UNITS)[number];

export const PROJECT_SORT_ORDERS = ['updated', 'created', 'name', 'progress'] as const;
export type ProjectSortOrder = (typeof PROJECT_SORT_ORDERS)[number];
