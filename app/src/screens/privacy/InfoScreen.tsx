import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INFO_PAGES } from '@/components/info/infoPages';
import { SafetyContact } from '@/components/info/SafetyContact';
import { DeadEnd } from '@/components/lists/DeadEnd';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/types';

export function InfoScreen({ route }: ScreenProps<'Info'>): ReactElement {
  // A link can name any page.
  const page = INFO_PAGES.find(({ name }) => name === route.params.page);
  if (!page) {
    return (
      <Screen header={<Header title="Not found" />}>
        <DeadEnd icon="link-off" title="There is no such page" message="Check the link, or go back." />
      </Screen>
    );
  }
  return (
    <Screen scroll className="gap-6" header={<Header title={page.title} />}>
      {page.parts.map(([heading, ...paragraphs]) => (
        <View key={heading} className="gap-2">
          <Text role="heading" aria-level={2} variant="subheading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <SafetyContact />
    </Screen>
  );
}
