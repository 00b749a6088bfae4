import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; waiting?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs as wide as their labels, in a row that scrolls to keep the chosen one in sight. */
  scrollable?: boolean;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
  scrollable: alwaysScrollable,
}: Props<Value>): ReactElement {
  const scrollable = useIsCramped() || alwaysScrollable;
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Partial<Record<Value, number>>>({});
  const centre = centres[value];
  useEffect(() => {
    if (centre !== undefined) scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [centre, width]);

  function measure(tab: Value, { x, width: tabWidth }: LayoutRectangle): void {
    setCentres((known) => ({ ...known, [tab]: x + tabWidth / 2 }));
  }

  const row = (
    <View role="tablist" className="grow flex-row">
      {tabs.map((tab) => (
        <View
          key={tab.value}
          onLayout={scrollable ? (event) => measure(tab.value, event.nativeEvent.layout) : undefined}
          className={scrollable ? 'grow' : 'flex-1'}
        >
          <Tappable
            role="tab"
            aria-selected={tab.value === value}
            aria-label={tab.waiting ? `${tab.label}, work waiting` : undefined}
            onPress={() => onChange(tab.value)}
            className={classes(
              'min-h-12 grow items-center justify-end gap-2 pt-3 active:opacity-60',
              scrollable ? 'px-4' : 'px-1',
            )}
          >
            <Text
              tone={tab.value === value ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.4}
              className="text-center text-[15px]"
            >
              {tab.label}
            </Text>
            {tab.waiting && <View className="absolute right-1.5 top-2.5 h-2 w-2 rounded-full bg-danger" />}
            <View className={classes('h-1 w-8 rounded-full', tab.value === value && 'bg-accent')} />
          </Tappable>
        </View>
      ))}
    </View>
  );
  return (
    <View className="border-b border-divider">
      {scrollable ? (
        <ScrollView
          ref={scroller}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          {row}
        </ScrollView>
      ) : (
        row
      )}
    </View>
  );
}
