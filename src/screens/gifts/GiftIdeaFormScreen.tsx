import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GiftDataGate } from '../../components/gifts/GiftDataGate';
import { GiftItemForm } from '../../components/gifts/GiftItemForm';
import { RecipientField } from '../../components/gifts/RecipientField';
import type { ScreenProps } from '../../navigation/types';

export function GiftIdeaFormScreen({ route }: ScreenProps<'GiftIdeaForm'>) {
  const { chatId, ideaId } = route.params;
  const { t } = useTranslation('gifts');
  // Undefined until the user chooses, so that no surprise is shown to its recipient by default.
  const [recipientId, setRecipientId] = useState<string | null>();
  const heading = t(ideaId ? 'ideas.edit' : 'ideas.new');
  return (
    <GiftDataGate chatId={chatId} title={heading} entryId={ideaId}>
      {(data) => (
        <GiftItemForm
          data={data}
          heading={heading}
          item={data.board.ideas.find(({ id }) => id === ideaId)}
          saveItem={(gifts, body, clientId) =>
            ideaId
              ? gifts.editIdea(ideaId, body)
              : gifts.addIdea({ ...body, clientId, recipientId: recipientId ?? null })
          }
          isIntroValid={ideaId !== undefined || recipientId !== undefined}
          renderIntro={(showsErrors) =>
            !ideaId && (
              <RecipientField
                chat={data.chat}
                value={recipientId}
                onChange={setRecipientId}
                showsError={showsErrors}
              />
            )
          }
        />
      )}
    </GiftDataGate>
  );
}
