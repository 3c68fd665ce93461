import type { ReactElement } from 'react';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string;
  isCentered?: boolean;
}

export function FieldError({ message, isCentered }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
