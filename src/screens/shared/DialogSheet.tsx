import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../components/kit/ActionRow';
import { Button } from '../../components/kit/Button';
import { FactList } from '../../components/kit/FactList';
import { Text } from '../../components/kit/Text';
import { Sheet } from '../../components/shell/Sheet';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useLatestDialogRequest, type DialogAction } from '../../hooks/useDialog';
import type { ScreenProps } from '../navigation/routes';

/** Shows a menu, a confirmation or a notice. It stays until the user dismisses it. */
export function DialogSheet({ navigation }: ScreenProps<'Dialog'>): ReactElement {
  // An action can open the next dialog while this one fades out, so each keeps its own request.
  const latestRequest = useLatestDialogRequest();
  const [lastRequest, setLastRequest] = useState(latestRequest);
  if (latestRequest !== lastRequest && navigation.isFocused()) setLastRequest(latestRequest);
  const { title, message, facts, items, confirm, dismissLabel } = lastRequest;
  const closeScreen = useCloseScreen();
  useAnnouncement(message === undefined ? null : `${title} ${message}`);

  function runAction({ onPress }: DialogAction): void {
    if (!navigation.isFocused()) return;
    closeScreen();
    onPress();
  }

  const isNotice = !items && !confirm;
  return (
    <Sheet
      title={title}
      onDismiss={closeScreen}
      footer={
        <>
          {confirm && (
            <Button
              label={confirm.label}
              variant={confirm.isDestructive ? 'destructive' : 'primary'}
              onPress={() => runAction(confirm)}
            />
          )}
          <Button
            label={dismissLabel ?? (isNotice ? 'OK' : 'Cancel')}
            variant={confirm ? 'plain' : 'secondary'}
            onPress={closeScreen}
          />
        </>
      }
    >
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {facts && <FactList facts={facts} />}
      {items && (
        <View>
          {items.map((item) => (
            <ActionRow key={item.label} {...item} onPress={() => runAction(item)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
