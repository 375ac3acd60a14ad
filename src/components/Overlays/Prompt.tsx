import { useState } from 'react';
import { Field } from '@/components/Field';
import type { PromptRequest } from '@/models/overlay';
import { Dialog } from './Dialog';

interface PromptProps extends PromptRequest {
  onClosed(text?: string): void;
}

export function Prompt({
  label,
  initial,
  suffix,
  inputMode,
  validate,
  submit,
  onClosed,
  ...dialog
}: PromptProps) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  function changeText(typed: string) {
    setText(typed);
    setError(validate(typed));
  }

  async function submitText() {
    if (busy) return;
    setBusy(true);
    const problem = validate(text) ?? (await submit?.(text)) ?? null;
    setBusy(false);
    setError(problem);
    if (problem === null) onClosed(text);
  }

  return (
    <Dialog {...dialog} busy={busy} onAccept={submitText} onDismiss={() => onClosed()}>
      <Field
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        inputMode={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
        label={label}
        placeholder={label}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        suffix={suffix}
      />
    </Dialog>
  );
}
