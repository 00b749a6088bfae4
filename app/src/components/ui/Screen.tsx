import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldAboveKeyboard } from '@/hooks/useFieldAboveKeyboard';
import { classes } from '@/lib/classes';

interface Props {
  header?: ReactNode;
  /** A bar fixed at the bottom, which rises with the keyboard. */
  footer?: ReactNode;
  /** Scrolls the content, inside the gutter. Leave it off when the content is a list. */
  scroll?: boolean;
  /** Classes for the content's container. */
  className?: string;
  children: ReactNode;
}

export function Screen({ header, footer, scroll = false, className, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealField = useFieldAboveKeyboard(scroller, content);
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: aboveTabBar ? 0 : insets.bottom }}>
      {/* Android draws edge to edge and doesn't resize the window, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scroller}
            onLayout={revealField}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View ref={content} className={classes('grow gap-4 p-4', className)}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={classes('flex-1', className)}>{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-divider bg-page px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
