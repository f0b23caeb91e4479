import { draftChanged } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The Composer props that keep its text on the device under `key`. */
export function useDraft(key: string) {
  const dispatch = useAppDispatch();
  return {
    initialBody: useAppSelector(state => state.drafts[key] ?? ''),
    onChangeBody: (body: string) => {
      dispatch(draftChanged({ key, body }));
    },
  };
}
