/** Work that no screen waits for starts this much later, so that it does not compete with Home's queries and rendering. */
export const BACKGROUND_WORK_DELAY_MS = 2000;
