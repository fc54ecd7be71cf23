import { showToast } from '@/components/ui/Toast';
import type { DraftSet } from '@/domain/train/draft';
import { removeSet, restoreSet } from '@/domain/train/editing';
import { i18n } from '@/locales/i18n';
import type { DraftController } from './types';

export function removeSetWithUndo(
  { applyEdit }: DraftController,
  exerciseKey: number,
  set: DraftSet,
  setIndex: number
): void {
  applyEdit(removeSet({ exerciseKey, setKey: set.key }));
  showToast(i18n.t('train.sets.removed'), {
    label: i18n.t('common.undo'),
    onPress: () => applyEdit(restoreSet(exerciseKey, set, setIndex)),
  });
}
