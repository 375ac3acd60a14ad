import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';
import { checkRename, MAX_NAME_CHARACTERS } from '@/models/fileName';
import type { NameProblem } from '@/models/library';
import { splitName } from '@/models/mediaType';
import type { SavedMedia } from '@/models/savedMedia';

/** Asks for a new name. The answer is false when the dialog was cancelled. */
export function useRename(): (media: SavedMedia) => Promise<boolean> {
  const { t } = useTranslation();
  const { library } = useApp();
  const dialogs = useDialogs();
  const toast = useToast();

  const explain = (problem: NameProblem | null) =>
    problem && t(`library.nameProblem.${problem}`, { limit: MAX_NAME_CHARACTERS });

  async function submit(media: SavedMedia, typed: string): Promise<string | null> {
    const outcome = await library.rename(media.id, typed);
    if (outcome.result === 'invalid') return explain(outcome.problem);
    if (outcome.result === 'failed') return t('library.renameFailed');
    toast.show(
      outcome.result === 'renamed'
        ? { text: t('library.renamed', { name: outcome.media.displayName }), tone: 'good' }
        : { text: t('library.alreadyGone', { count: 1 }) },
    );
    return null;
  }

  return async (media) => {
    const { stem, extension } = splitName(media.displayName);
    const answer = await dialogs.prompt({
      title: t('library.renameTitle'),
      label: t('library.name'),
      action: t('common.rename'),
      initial: stem,
      suffix: extension,
      validate: (typed) => explain(checkRename(typed, media.displayName).problem),
      submit: (typed) => submit(media, typed),
    });
    return answer !== undefined;
  };
}
