import type { GiftShare } from '../../api/gifts';
import { playHaptic } from '../../services/haptics';
import { useGiftMutation } from './useGiftMutation';

/** Settles a share, also after a change of its amount, or marks a settled share unpaid. */
export function useSharePayment(chatId: string, splitId: string, share: GiftShare) {
  const mutation = useGiftMutation(chatId, (gifts, paidAmount: number) =>
    gifts.recordPayment(splitId, share.id, paidAmount),
  );
  return {
    isPending: mutation.isPending,
    togglePayment: () => {
      playHaptic('selection');
      mutation.mutate(share.owedAmount === 0 ? 0 : share.amount);
    },
  };
}
