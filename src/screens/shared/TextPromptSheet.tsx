import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';

import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { Sheet } from '../../components/shell/Sheet';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useTask } from '../../hooks/useTask';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

interface Props {
  title: string;
  message?: string;
  fieldLabel: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  isFieldFocused?: boolean;
  /** The sheet closes if this resolves, and keeps the text if it rejects. */
  onSave: (text: string) => Promise<unknown>;
}

/** A sheet that asks for one line of text. */
export function TextPromptSheet({
  title,
  message,
  fieldLabel,
  initialText,
  schema,
  isFieldFocused = false,
  onSave,
}: Props): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const runTask = useTask();
  const [text, setText] = useState(initialText);
  const parsed = schema.safeParse(text);
  useUnsavedChangesGuard(text !== initialText);

  function saveText(): void {
    if (parsed.success) runTask(() => onSave(parsed.data).then(closeScreen));
  }

  function dismissSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Sheet
      title={title}
      onDismiss={dismissSheet}
      footer={
        <>
          <Button label="Save" isDisabled={!parsed.success} onPress={saveText} />
          <Button label="Cancel" variant="plain" onPress={dismissSheet} />
        </>
      }
    >
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        error={parsed.error?.issues[0].message}
        autoFocus={isFieldFocused}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveText}
      />
    </Sheet>
  );
}
