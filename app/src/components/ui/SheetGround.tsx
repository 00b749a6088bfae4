import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetGround(): ReactElement {
  return <View className="absolute inset-0 rounded-t-3xl border border-b-0 border-divider bg-card" />;
}
