import { useQueryClient } from '@tanstack/react-query';
import { PUBLIC_QUERY_SCOPE } from '@/api';
import { useServices } from '@/services';
import { useResetUserStore } from '@/storage';

/** Returns a function that erases all of the user's data on the phone and issues a new device ID. */
export function useDeleteProfile(): () => void {
  const { attachmentFiles } = useServices();
  const queryClient = useQueryClient();
  const resetUserStore = useResetUserStore();

  return () => {
    attachmentFiles.deleteAllFiles();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PUBLIC_QUERY_SCOPE });
    resetUserStore();
  };
}
