import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './Text';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs as wide as their labels, in a row that scrolls. */
  scrollable?: boolean;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
  scrollable,
}: Props<Value>): ReactElement {
  const row = (
    <View role="tablist" className="grow flex-row">
      {tabs.map((tab) => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          className={classes(
            'min-h-12 items-center justify-end gap-2 pt-3 active:opacity-60',
            scrollable ? 'grow px-4' : 'flex-1 px-1',
          )}
        >
          <Text
            tone={tab.value === value ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={1.4}
            className="text-center text-[15px]"
          >
            {tab.label}
          </Text>
          <View className={classes('h-1 w-8 rounded-full', tab.value === value && 'bg-accent')} />
        </Pressable>
      ))}
    </View>
  );
  return (
    <View className="border-b border-divider">
      {scrollable ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
          {row}
        </ScrollView>
      ) : (
        row
      )}
    </View>
  );
}
