import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useComposer } from '../../hooks/thread/useComposer';
import { useComposerInputProps } from '../../hooks/thread/useComposerInputProps';
import { useComposerPlaceholder } from '../../hooks/thread/useComposerPlaceholder';
import { createStyles, useTheme } from '../../theme';
import type { AvatarPerson } from '../Avatar';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ComposerFrame } from './ComposerFrame';
import { ComposerSubject, ReplySubject } from './ComposerSubject';
import { findMentionQuery, insertMention, suggestMentions } from './mentionQuery';
import { HOST_ID, MentionSuggestions } from './MentionSuggestions';
import { ComposerEndButtons, ComposerStartButtons } from './slots';

interface ComposerProps {
  chat: Chat;
  inputRef: RefObject<TextInput | null>;
}

export function Composer({ chat, inputRef }: ComposerProps) {
  const { t } = useTranslation(['thread', 'common']);
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const userId = useCurrentUserId();
  const composer = useComposer(chat);
  const { draft, text, excessLength, canSubmit, changeText, submitText, updateDraft } = composer;
  // Counted from the end, the caret's position holds while the user types.
  const [lengthAfterCaret, setLengthAfterCaret] = useState(0);
  const asksAssistant = draft.asksAssistant && !draft.edit;
  const placeholder = useComposerPlaceholder(asksAssistant);

  const mentionQuery = findMentionQuery(text, text.length - lengthAfterCaret);
  const people: AvatarPerson[] = [
    { id: HOST_ID, displayName: t('common:appName') },
    ...chat.members.filter((member) => member.id !== userId),
  ];
  const suggestions = mentionQuery ? suggestMentions(people, mentionQuery) : [];

  function mentionPerson({ displayName }: AvatarPerson): void {
    if (mentionQuery) changeText(insertMention(text, mentionQuery, displayName));
    inputRef.current?.focus();
  }

  // A phone reports a keystroke's text and selection together, with no render between them.
  function moveCaret(caretIndex: number): void {
    setLengthAfterCaret(Math.max(0, composer.getCurrentText().length - caretIndex));
  }

  const platformInputProps = useComposerInputProps({
    inputRef,
    text,
    onEnter: () => (suggestions[0] ? mentionPerson(suggestions[0]) : submitText()),
  });

  return (
    <ComposerFrame asksAssistant={asksAssistant}>
      <MentionSuggestions people={suggestions} onSelect={mentionPerson} />
      {draft.edit && (
        <ComposerSubject
          icon="pencil-outline"
          title={t('composer.editing')}
          cancelLabel={t('composer.cancelEdit')}
          onCancel={() => updateDraft({ edit: null })}
        />
      )}
      {draft.replyTo && !draft.edit && (
        <ReplySubject
          chatId={chat.id}
          message={draft.replyTo}
          onCancel={() => updateDraft({ replyTo: null })}
        />
      )}
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('composer.label')}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => moveCaret(nativeEvent.selection.end)}
        style={styles.input}
        {...platformInputProps}
      />
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {t('composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View style={styles.buttons}>
        {!draft.edit && (
          <>
            <ComposerStartButtons chat={chat} />
            <Chip
              icon="sparkles"
              label={t('composer.askAi')}
              selected={asksAssistant}
              tone={asksAssistant ? 'accent' : 'soft'}
              onPress={() => updateDraft({ asksAssistant: !asksAssistant })}
              style={styles.askChip}
            />
          </>
        )}
        <View style={styles.spacer} />
        {!draft.edit && <ComposerEndButtons chat={chat} />}
        <IconButton
          icon={draft.edit ? 'checkmark' : 'arrow-up'}
          iconSize={20}
          size={34}
          variant={canSubmit ? 'inverse' : 'plain'}
          label={t(draft.edit ? 'composer.saveEdit' : 'composer.send')}
          disabled={!canSubmit}
          onPress={submitText}
        />
      </View>
    </ComposerFrame>
  );
}

const useStyles = createStyles(({ colors, layout, spacing, typography }) => ({
  input: {
    ...typography.message,
    minHeight: layout.touchTarget,
    maxHeight: 148,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingHorizontal: 14 },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2, paddingBottom: 2 },
  askChip: { flexShrink: 1, marginStart: spacing.xs },
  spacer: { flex: 1 },
}));
