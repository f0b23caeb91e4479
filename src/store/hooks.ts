import { useDispatch, useSelector, useStore } from 'react-redux';
import type { User } from '../api/types';
import { createRequiredContext } from '../context/createRequiredContext';
import type { AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

// Contexts instead of selectors, so that a screen keeps its value until it unmounts.
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');
export const [WorkspaceIdContext, useWorkspaceId] =
  createRequiredContext<string>('WorkspaceIdContext');
