import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Text } from '../kit/Text';

/** Says why the button below it is disabled. */
export function FooterNote({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Text variant="detail" color="textSecondary" align="center">
      {text}
    </Text>
  );
}
