import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas, User } from '../api/types';

export type Session = Schemas['SignInResult'];

interface AuthState {
  session: Session | null;
}

const initialState: AuthState = { session: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Session>) => ({
      session: action.payload,
    }),
    signedOut: () => initialState,
    userUpdated(state, action: PayloadAction<User>) {
      if (state.session) {
        state.session.user = action.payload;
      }
    },
  },
});

export const { signedIn, signedOut, userUpdated } = authSlice.actions;
