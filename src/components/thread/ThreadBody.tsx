import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import type { Profile } from '../../api/chats';
import type { Chat, Message } from '../../api/messages';
import { useStopVoiceOnBlur } from '../../hooks/media/useVoicePlayback';
import type { ReportTarget } from '../../hooks/moderation/useSendReport';
import { useDraftActions } from '../../hooks/thread/useDraft';
import { useChatProfiles } from '../../hooks/thread/useMemberName';
import { useToggleReaction } from '../../hooks/thread/useMessageMutations';
import { useOpeningRange } from '../../hooks/thread/useOpeningRange';
import { useOutbox, useOutboxEntries } from '../../hooks/thread/useOutbox';
import { useThreadPosition } from '../../hooks/thread/useThreadPosition';
import { useThreadQuery } from '../../hooks/thread/useThreadQuery';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { playHaptic } from '../../services/haptics';
import type { Draft } from '../../stores/draftStore';
import { createStyles, motion } from '../../theme';
import { PersonSheet } from '../friends/PersonSheet';
import { Icon } from '../Icon';
import { ReportSheet } from '../moderation/ReportSheet';
import { QueryState } from '../QueryState';
import { Text } from '../Text';
import { Composer } from './Composer';
import { MessageActionsSheet } from './MessageActionsSheet';
import { ThreadBanners } from './slots';
import { ThreadContext, type ThreadContextValue } from './ThreadContext';
import { ThreadMessages } from './ThreadMessages';
import { ThreadSkeleton } from './ThreadSkeleton';
import { TypingIndicator } from './TypingIndicator';

/** A closing sheet returns the focus to the control that opened it. */
const FOCUS_DELAY_MS = motion.fastMs + 50;

interface ThreadBodyProps {
  chat: Chat;
  /** Each new object with a `messageId` jumps to that message. */
  destination: { messageId?: string };
}

export function ThreadBody({ chat, destination }: ThreadBodyProps) {
  // One component reads both, so an acknowledged message moves between them in a single render.
  const { query: threadQuery, isCaughtUp } = useThreadQuery(chat.id);
  const entries = useOutboxEntries(chat.id);
  const outbox = useOutbox();
  const { position, jumpTo } = useThreadPosition(chat.id);
  const { updateDraft } = useDraftActions(chat.id);
  const { mutate: mutateReaction } = useToggleReaction();
  const profiles = useChatProfiles(chat.id);
  const inputRef = useRef<TextInput>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { open: openActionsSheet, ...actionsSheet } = useSheetTarget<Message>();
  const { open: openProfile, ...profileSheet } = useSheetTarget<Profile>();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  useStopVoiceOnBlur();

  const isLoaded = useOpeningRange(chat.id, threadQuery, !destination.messageId);
  useEffect(() => {
    if (isLoaded && destination.messageId) void jumpTo({ messageId: destination.messageId });
  }, [destination, isLoaded, jumpTo]);

  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        const isAdded = state.entries.length > previousState.entries.length;
        if (isAdded && state.entries.at(-1)?.chatId === chat.id) void jumpTo('latest');
      }),
    [chat.id, jumpTo, outbox],
  );

  const focusComposer = useCallback(
    (changes: Partial<Draft>) => {
      updateDraft(changes);
      setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    },
    [updateDraft],
  );

  const context = useMemo<ThreadContextValue>(
    () => ({
      profiles,
      roomType: chat.roomType,
      isReadOnly: chat.isReadOnly,
      isScreenReaderEnabled,
      openProfile,
      openReport: setReportTarget,
      jumpToMessage: (id) => void jumpTo({ messageId: id }),
      openActions: (message) => {
        Keyboard.dismiss();
        playHaptic('medium');
        openActionsSheet(message);
      },
      startReply: (message) => {
        playHaptic('selection');
        focusComposer({ replyTo: message, edit: null });
      },
      toggleReaction: (message, emoji) => {
        playHaptic('selection');
        mutateReaction({ message, emoji });
      },
    }),
    [
      chat.isReadOnly,
      chat.roomType,
      focusComposer,
      isScreenReaderEnabled,
      jumpTo,
      mutateReaction,
      openActionsSheet,
      openProfile,
      profiles,
    ],
  );

  return (
    <ThreadContext value={context}>
      <ThreadBanners chat={chat} />
      <QueryState query={threadQuery} skeleton={<ThreadSkeleton />}>
        {(thread) =>
          !isLoaded ? (
            <ThreadSkeleton />
          ) : (
            <>
              <ThreadMessages
                chat={chat}
                thread={thread}
                isCaughtUp={isCaughtUp}
                entries={entries}
                position={position}
                onJumpToLatest={() => void jumpTo('latest')}
              />
              <TypingIndicator chatId={chat.id} />
              {chat.isReadOnly ? <ReadOnlyNotice /> : <Composer chat={chat} inputRef={inputRef} />}
            </>
          )
        }
      </QueryState>
      {actionsSheet.target && (
        <MessageActionsSheet
          chat={chat}
          message={actionsSheet.target}
          visible={actionsSheet.isVisible}
          onClose={actionsSheet.close}
          onEdit={({ id, text }) => focusComposer({ edit: { messageId: id, text } })}
          onReport={({ id }) => setReportTarget({ chatId: chat.id, messageId: id })}
        />
      )}
      {profileSheet.target && (
        <PersonSheet
          person={profileSheet.target}
          chatId={
            chat.members.some(({ id }) => id === profileSheet.target?.id) ? chat.id : undefined
          }
          visible={profileSheet.isVisible}
          onClose={profileSheet.close}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </ThreadContext>
  );
}

function ReadOnlyNotice() {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="lock-closed-outline" size={20} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.noticeText}>
        {t('readOnly')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  noticeText: { flex: 1 },
}));
