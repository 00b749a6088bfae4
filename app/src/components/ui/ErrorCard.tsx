import type { ReactElement } from 'react';
import { classes } from '@/lib/classes';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  onRetry?: () => void;
  className?: string;
}

export function ErrorCard({ message, title = "This didn't load", onRetry, className }: Props): ReactElement {
  return (
    <Card className={classes('m-4 items-center p-6', className)}>
      <Icon name="error-outline" size={32} color="danger" />
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      <Text role="alert" variant="small" tone="secondary" className="text-center">
        {message}
      </Text>
      {onRetry && (
        <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} className="mt-2" />
      )}
    </Card>
  );
}
