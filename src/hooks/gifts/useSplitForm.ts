import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Schemas } from '../../api/client';
import type { GiftBoard, GiftSplit } from '../../api/gifts';
import { useCurrentUserId } from '../account/useCurrentUser';
import { getPayerIds } from './giftRules';
import type { GiftData } from './useGiftData';
import { useGiftMutation } from './useGiftMutation';
import { useMoneyInput } from './useMoneyInput';

function findSourceItem(board: GiftBoard, itemId: string | undefined) {
  const wishes = board.otherWishes.map((wish) => ({ ...wish, recipientId: wish.authorId }));
  return [...board.ideas, ...wishes].find(({ id }) => id === itemId);
}

/** The state of the form for `split`, or for a new split of the idea or wish `itemId`. */
export function useSplitForm(data: GiftData, split?: GiftSplit, itemId?: string) {
  const userId = useCurrentUserId();
  const memberIds = data.chat.members.map(({ id }) => id);
  const item = findSourceItem(data.board, itemId);
  const source = split ?? item;
  const [clientId] = useState(randomUUID);
  const [initialValues] = useState({
    title: source?.title ?? '',
    // Undefined until the user chooses, so that no surprise is shown to its recipient by default.
    recipientId: source?.recipientId,
    collectorId: split ? split.collectorId : userId,
    payerIds: split ? getPayerIds(split) : [...new Set([userId, ...memberIds])],
  });
  const [values, setValues] = useState(initialValues);
  const total = useMoneyInput(data, split?.total ?? item?.price, source?.currency);

  const isNotRecipient = (id: string | null): id is string => !!id && id !== values.recipientId;
  const title = values.title.trim();
  const payerIds = values.payerIds.filter(isNotRecipient);
  const collectorId = isNotRecipient(values.collectorId) ? values.collectorId : undefined;
  const candidateIds = new Set([
    ...memberIds,
    ...initialValues.payerIds,
    initialValues.collectorId,
  ]);

  const buildTerms = (): Schemas['GiftSplitInput'] | undefined => {
    if (!title || !total.amount || !collectorId || payerIds.length === 0) return undefined;
    if (values.recipientId === undefined) return undefined;
    return { title, total: total.amount, currencyCode: total.currency.code, collectorId, payerIds };
  };
  const saveSplit = useGiftMutation(data.chat.id, (gifts, terms: Schemas['GiftSplitInput']) =>
    split
      ? gifts.editSplit(split.id, terms)
      : gifts.addSplit({ ...terms, clientId, recipientId: values.recipientId ?? null }),
  );

  return {
    values: { ...values, payerIds, collectorId },
    updateValues: (changes: Partial<typeof values>) => setValues({ ...values, ...changes }),
    total,
    candidateIds: [...candidateIds].filter(isNotRecipient),
    isDirty: values !== initialValues || total.isDirty,
    /** Undefined while a field is invalid. */
    terms: buildTerms(),
    saveSplit,
  };
}
