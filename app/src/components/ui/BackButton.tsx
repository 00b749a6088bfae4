import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { ShowAheadContext } from '@/navigation/showAhead';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const showAhead = useContext(ShowAheadContext);
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      onPress={() => showAhead(navigation.getState()?.routes.at(-2)?.key, goBack)}
      className="mr-1"
    />
  );
}
