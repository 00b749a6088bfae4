import { createContext, useContext, useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSignal } from '@/api/signal';
import { Notice, type NoticeTone } from './Notice';

export interface Toast {
  message: string;
  tone: NoticeTone;
}

export const ShownToastContext = createContext<Toast | undefined>(undefined);

// In a context, this would send React through the whole app each time a sheet opens or closes.
let outletIds: string[] = [];
const outletsChanged = createSignal();

function setOutletIds(ids: string[]): void {
  outletIds = ids;
  outletsChanged.emit();
}

/**
 * A place for the toast. A sheet has a window of its own, which no view of the app can cover on Android,
 * so each sheet has an outlet too, and the newest one draws.
 */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useContext(ShownToastContext);
  const draws = useSyncExternalStore(
    outletsChanged.listen,
    () => toast !== undefined && outletIds.at(-1) === id,
  );
  useEffect(() => {
    setOutletIds([...outletIds, id]);
    return () => setOutletIds(outletIds.filter((other) => other !== id));
  }, [id]);

  if (!toast || !draws) return null;
  // At the top, the keyboard doesn't cover it.
  return (
    <View pointerEvents="none" className="absolute inset-x-4" style={{ top: insets.top + 64 }}>
      <Notice {...toast} />
    </View>
  );
}
