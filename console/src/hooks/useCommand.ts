import { useMutation } from '@tanstack/react-query';
import { showDone, showFailure } from '@/utils/feedback';

/** A write with no form of its own. Its outcome shows as a notification: `run` words the success. */
export const useCommand = <Input = void>(run: (input: Input) => Promise<string>) =>
  useMutation({ mutationFn: run, onSuccess: showDone, onError: showFailure });
