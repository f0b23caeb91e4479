import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';

/** An item's screen before its editor can be shown. */
export function ItemStatusScreen({ children }: { children: ReactNode }) {
  const goBack = useGoBack();
  return (
    <Screen
      background="surfaceEditor"
      header={<ScreenHeader onBack={goBack} />}
    >
      {children}
    </Screen>
  );
}
