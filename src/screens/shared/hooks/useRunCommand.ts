// Runs a synchronous command and reports its failure in a toast.
import { useCallback } from 'react';

import { showToast } from '../../../components/ToastHost';
import { describeError } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { useAppDispatch } from '../../../store/hooks';
import type { Command } from '../../../store/store';

type RunCommand = <Result>(command: Command<Result>, onSuccess?: (result: Result) => void) => void;

export function useRunCommand(): RunCommand {
  const dispatch = useAppDispatch();
  const messages = useMessages();
  return useCallback<RunCommand>(
    (command, onSuccess) => {
      let result;
      try {
        result = dispatch(command);
      } catch (error) {
        showToast(describeError(error, messages));
        return;
      }
      onSuccess?.(result);
    },
    [dispatch, messages],
  );
}
