import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorText } from './error-text';
import { useServices } from '../services/use-services';

/** A mutation that reports its failure in an alert titled `failureTitle`. */
export function useAlertingMutation<Input = void>(
  failureTitle: string,
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { dialogs } = useServices();
  return useMutation({
    mutationFn,
    onError: (error) => void dialogs.showAlert({ title: failureTitle, message: getErrorText(error) }),
  });
}
