import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { workspaceSelected } from '../store/preferencesSlice';
import { useNavigationStage } from './useNavigationStage';

const RESUMABLE_PATH = /\/app\/(items|rooms|folders|join)\/[^#]+/;

function getRequiredStage(path: string) {
  return path.startsWith('/app/join/') ? 'workspacePicker' : 'workspace';
}

/** The path of `url` when its screen does not exist in `stage`. */
export function findUnavailablePath(
  url: string | null,
  stage: ReturnType<typeof useNavigationStage>,
): string | undefined {
  const path = url?.match(RESUMABLE_PATH)?.[0];
  return path && getRequiredStage(path) !== stage ? path : undefined;
}

/** Keeps a link whose screen is not available yet, such as before sign-in, and opens it when it is. */
export function usePendingLink(): void {
  const stage = useNavigationStage();
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const [pendingPath, setPendingPath] = useState<string>();

  const receiveUrl = useEffectEvent((url: string | null) => {
    const path = findUnavailablePath(url, stage);
    if (path) {
      setPendingPath(path);
    }
  });
  useEffect(() => {
    Linking.getInitialURL().then(url => receiveUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      receiveUrl(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!pendingPath) {
      return;
    }
    if (getRequiredStage(pendingPath) === stage) {
      setPendingPath(undefined);
      linkTo(pendingPath);
    } else if (stage === 'workspace') {
      // An invitation is accepted from the workspace picker.
      dispatch(workspaceSelected(null));
    }
  }, [pendingPath, stage, linkTo, dispatch]);
}
