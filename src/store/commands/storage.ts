// Opens the repository and commits changes to it.
import type { DamageListener } from '../../services/storage/damage';
import { NewerFormatError } from '../../services/storage/repository';
import type { ChangeSet } from '../../services/storage/userData';
import { damageFound, storageStatusChanged, userDataChanged } from '../slices';
import type { Command } from '../store';

export function openRepository(): Command {
  return (dispatch, _, { repository }) => {
    // A read during a render can find damage, and React forbids a dispatch at that moment.
    const reportDamage: DamageListener = damage =>
      queueMicrotask(() => dispatch(damageFound(damage)));
    try {
      dispatch(userDataChanged(repository.open(reportDamage)));
      dispatch(storageStatusChanged('open'));
    } catch (error) {
      console.warn('Repository.open failed', error);
      dispatch(
        storageStatusChanged(error instanceof NewerFormatError ? 'newerFormat' : 'unavailable'),
      );
    }
  };
}

export function commitChanges(changes: ChangeSet): Command {
  return (dispatch, _, { repository }) => {
    dispatch(userDataChanged(repository.commit(changes)));
  };
}
