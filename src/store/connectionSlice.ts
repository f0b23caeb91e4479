import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed, signedIn, signedOut } from './authSlice';

/** `retrying`: the device has a network, and the server has missed at least one health check. */
export type Reachability =
  'reachable' | 'retrying' | 'serverUnreachable' | 'noNetwork';
export type AuthFailure = 'sessionExpired' | 'accountRefused';
export type ConnectionProblem = 'serverUnreachable' | 'noNetwork' | AuthFailure;

export interface ConnectionState {
  reachability: Reachability;
  authFailure: AuthFailure | null;
  isSocketDown: boolean;
  isUpdateRequired: boolean;
  /** The user has chosen to keep working during this outage. */
  isProblemDismissed: boolean;
  hasCache: boolean;
  hasStorageFailure: boolean;
  /** The mounted editors and composers. */
  openEditorCount: number;
}

const initialState: ConnectionState = {
  reachability: 'reachable',
  authFailure: null,
  isSocketDown: false,
  isUpdateRequired: false,
  isProblemDismissed: false,
  hasCache: false,
  hasStorageFailure: false,
  openEditorCount: 0,
};

function isOffline(state: ConnectionState): boolean {
  return state.reachability !== 'reachable';
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<Reachability>) {
      state.reachability = action.payload;
      state.isProblemDismissed &&= isOffline(state);
    },
    authFailed(state, action: PayloadAction<AuthFailure>) {
      state.authFailure = action.payload;
    },
    socketStatusChanged(state, action: PayloadAction<{ isDown: boolean }>) {
      state.isSocketDown = action.payload.isDown;
    },
    storageStatusChanged(
      state,
      action: PayloadAction<{ hasFailure: boolean }>,
    ) {
      state.hasStorageFailure = action.payload.hasFailure;
    },
    updateRequired(state) {
      state.isUpdateRequired = true;
    },
    problemDismissed(state) {
      state.isProblemDismissed = true;
    },
    cacheFilled(state) {
      state.hasCache = true;
    },
    editorOpened(state) {
      state.openEditorCount += 1;
    },
    editorClosed(state) {
      state.openEditorCount -= 1;
      // Someone who has worked through the outage need not be asked whether to.
      state.isProblemDismissed ||= isOffline(state) && state.hasCache;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut, sessionClosed), state => ({
      ...initialState,
      reachability: state.reachability,
      isUpdateRequired: state.isUpdateRequired,
      openEditorCount: state.openEditorCount,
    })),
  selectors: {
    selectIsOffline: isOffline,
    selectIsSyncPaused: state => isOffline(state) || state.isSocketDown,
    /** The cause that the Connection problem screen shows, or null when the app stays usable. */
    selectConnectionProblem(state): ConnectionProblem | null {
      if (state.authFailure) {
        return state.authFailure;
      }
      if (state.openEditorCount > 0 || state.isProblemDismissed) {
        return null;
      }
      if (state.reachability === 'noNetwork') {
        return state.hasCache ? null : 'noNetwork';
      }
      return state.reachability === 'serverUnreachable'
        ? 'serverUnreachable'
        : null;
    },
  },
});

export const {
  reachabilityChanged,
  authFailed,
  socketStatusChanged,
  storageStatusChanged,
  updateRequired,
  problemDismissed,
  cacheFilled,
  editorOpened,
  editorClosed,
} = connectionSlice.actions;

export const { selectIsOffline, selectIsSyncPaused, selectConnectionProblem } =
  connectionSlice.selectors;
