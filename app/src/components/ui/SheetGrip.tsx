import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetGrip(): ReactElement {
  return <View className="mb-1 mt-2 h-1 w-10 self-center rounded-full bg-outline" />;
}
