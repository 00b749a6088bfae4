import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { ThemeScope } from '@/theme/ThemeScope';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './sheetContext';
import { SheetGrip } from './SheetGrip';
import { SheetGround } from './SheetGround';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

export interface SheetPanelProps {
  /** Must close the sheet: after a drag, it has already left the screen. */
  onClose: () => void;
  title: string;
  /** Classes for the content's container. */
  className?: string;
  children: ReactNode;
}

const SLIDE = { duration: 220 };

/** What an open sheet shows: the dimmed page, and the panel that slides over it. */
export function SheetPanel({ onClose, title, className, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();

  // A keyboard left open by the screen beneath would cover the sheet.
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // A browser clicks after the touch has ended, on whatever is there by then, so the sheet waits for that click.
  const closesOnTap =
    Platform.OS === 'web'
      ? { onClick: (): void => onClose() }
      : { onStartShouldSetResponder: (): boolean => true, onResponderRelease: onClose };

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeScope scheme={scheme} className="flex-1 overflow-hidden">
        <View aria-hidden {...closesOnTap} className="absolute inset-0 bg-black/60" />
        <View pointerEvents="box-none" className="w-full max-w-column flex-1 self-center">
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            topInset={insets.top + 24}
            enablePanDownToClose
            // Room for over-drag hangs below the window, and a browser scrolls into it to show a focused field.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            // With a mouse, dragging over the content selects text.
            enableContentPanningGesture={Platform.OS !== 'web'}
            keyboardBlurBehavior="restore"
            handleComponent={SheetGrip}
            backgroundComponent={SheetGround}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="flex-row items-center pl-4 pr-2">
                <Text role="heading" aria-level={2} variant="heading" className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
              </View>
              <View
                className={classes('gap-4 px-4 pt-1', className)}
                style={{ paddingBottom: insets.bottom + 16 }}
              >
                <InsideSheetContext value>{children}</InsideSheetContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
          <ToastOutlet />
        </View>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
