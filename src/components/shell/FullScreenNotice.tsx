import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { layout } from '../kit/layout';
import { ScrollContent } from './ScrollContent';

interface Props {
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Takes the place of the whole app when it cannot run. */
export function FullScreenNotice({ title, message, onRetry }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <SafeAreaView role="main" style={layout.fill}>
      <ScrollContent>
        <EmptyState icon="alert" headingLevel={1} title={title} message={message}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}
