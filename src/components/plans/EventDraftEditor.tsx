import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_INVITE_TEXT_LENGTH,
} from '../../hooks/plans/planForm';
import type { EventDraft } from '../../hooks/plans/useEventDraft';
import { createStyles } from '../../theme';
import { HostAvatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface EventDraftEditorProps {
  draft: EventDraft;
  onChange: (draft: EventDraft) => void;
}

export function EventDraftEditor({ draft, onChange }: EventDraftEditorProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { checklist } = draft;
  const setChecklist = (items: string[]) => onChange({ ...draft, checklist: items });
  return (
    <View style={styles.container}>
      <Card tone="soft" style={styles.notice}>
        <HostAvatar size={32} />
        <Text variant="secondary" style={styles.noticeText}>
          {t(draft.isTemplate ? 'event.templateNotice' : 'event.draftNotice')}
        </Text>
      </Card>
      <TextField
        multiline
        label={t('event.inviteText')}
        value={draft.inviteText}
        onChangeText={(inviteText) => onChange({ ...draft, inviteText })}
        maxLength={MAX_INVITE_TEXT_LENGTH}
      />
      <View style={styles.checklist}>
        <SectionLabel>{t('checklist.title')}</SectionLabel>
        {checklist.map((text, index) => (
          <TextField
            key={index}
            hideLabel
            label={t('checklist.item', { number: index + 1 })}
            placeholder={t('checklist.itemPlaceholder')}
            autoFocus={text === ''}
            value={text}
            onChangeText={(editedText) =>
              setChecklist(checklist.map((item, other) => (other === index ? editedText : item)))
            }
            maxLength={MAX_CHECKLIST_TEXT_LENGTH}
            trailing={
              <IconButton
                icon="close"
                iconSize={18}
                color="textMuted"
                label={t('checklist.removeItem', { text })}
                onPress={() => setChecklist(checklist.filter((_, other) => other !== index))}
              />
            }
          />
        ))}
        {checklist.length < MAX_CHECKLIST_ITEM_COUNT && (
          <Button
            variant="ghost"
            icon="add"
            label={t('checklist.newItem')}
            onPress={() => setChecklist([...checklist, ''])}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.xl, padding: spacing.lg },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noticeText: { flex: 1 },
  checklist: { gap: spacing.sm },
}));
