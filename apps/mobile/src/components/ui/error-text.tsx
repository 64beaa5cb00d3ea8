import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

export function ErrorText({ message }: { message: string }) {
  // Phones do not read out a view for having the alert role, as browsers do.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  );
}
