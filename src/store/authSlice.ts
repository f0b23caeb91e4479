import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas, User } from '../api/types';

export type Session = Schemas['SignInResult'];

interface AuthState {
  session: Session | null;
  /** The last session ended without a sign-out, so its user's stored data stays. */
  isUserDataRetained?: boolean;
}

const initialState: AuthState = { session: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Session>) => ({
      session: action.payload,
    }),
    /** Also deletes what the device stores for the user, unsynced work included. */
    signedOut: () => initialState,
    /** Leaves an expired or refused session. Unsynced work waits for the same user's next sign-in. */
    sessionClosed: () => ({ session: null, isUserDataRetained: true }),
    userUpdated(state, action: PayloadAction<User>) {
      if (state.session) {
        state.session.user = action.payload;
      }
    },
  },
});

export const { signedIn, signedOut, sessionClosed, userUpdated } =
  authSlice.actions;
