import { useEffect } from 'react';
import {
  editorClosed,
  editorOpened,
  selectIsOffline,
} from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** True while the server does not answer requests. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

/** While the calling editor or composer is mounted, an outage shows the banner and not the Connection problem screen. */
export function useSuppressConnectionProblem(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(editorOpened());
    return () => {
      dispatch(editorClosed());
    };
  }, [dispatch]);
}
