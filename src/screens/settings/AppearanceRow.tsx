import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged } from '../../store/preferencesSlice';
import type { Appearance } from '../../theme/ThemeProvider';
import { type Option, OptionRow } from './OptionRow';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <OptionRow
      title="Appearance"
      icon="contrast-outline"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={value => dispatch(appearanceChanged(value))}
    />
  );
}
