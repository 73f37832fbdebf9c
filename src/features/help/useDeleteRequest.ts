import { useUserStore } from '@/storage';
import { useGoBack, useToast } from '@/ui';
import { HELP_HREF } from './routes';
import { deleteRequest } from './store/requestDrafts';
import { useSendQueue } from './sync/HelpSyncProvider';

/** Returns a function that deletes the draft or request with `id` and leaves its screen. */
export function useDeleteRequest(id: string, toastMessage: string): () => void {
  const store = useUserStore();
  const queue = useSendQueue();
  const showToast = useToast();
  const goBack = useGoBack(HELP_HREF);

  return () => {
    goBack();
    deleteRequest(store, id);
    queue.flush();
    showToast(toastMessage);
  };
}
