import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, type NoticeTone } from './Notice';

export interface Toast {
  message: string;
  tone: NoticeTone;
}

interface Outlets {
  toast?: Toast;
  topId?: string;
  setOutletIds?: Dispatch<SetStateAction<string[]>>;
}

export const ToastOutletContext = createContext<Outlets>({});

/**
 * A place for the toast. A sheet has a window of its own, which no view of the app can cover on Android,
 * so each sheet has an outlet too, and the newest one draws.
 */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const { toast, topId, setOutletIds } = useContext(ToastOutletContext);
  useEffect(() => {
    setOutletIds?.((ids) => [...ids, id]);
    return () => setOutletIds?.((ids) => ids.filter((other) => other !== id));
  }, [id, setOutletIds]);

  if (!toast || topId !== id) return null;
  // At the top, the keyboard doesn't cover it.
  return (
    <View pointerEvents="none" className="absolute inset-x-4" style={{ top: insets.top + 64 }}>
      <Notice {...toast} />
    </View>
  );
}
