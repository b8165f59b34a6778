import { createAction } from '@reduxjs/toolkit';

/** Resets everything that belongs to a user, in every slice. */
export const userDataCleared = createAction('userDataCleared');
