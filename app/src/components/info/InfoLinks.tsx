import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

import { INFO_PAGES } from './infoPages';

export function InfoLinks({ title, description }: { title: string; description?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section flush title={title} description={description}>
      {INFO_PAGES.map((page) => (
        <Row
          key={page.name}
          icon={page.icon}
          title={page.title}
          onPress={() => navigation.navigate('Info', { page: page.name })}
        />
      ))}
    </Section>
  );
}
