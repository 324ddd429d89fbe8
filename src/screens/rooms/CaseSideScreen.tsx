import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_STATEMENT_LENGTH } from '../../api/rooms';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useCaseMutations, useCaseQuery } from '../../hooks/rooms/useCase';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles, roomAppearances } from '../../theme';

export function CaseSideScreen({ navigation, route }: ScreenProps<'CaseSide'>) {
  const { chatId, caseId } = route.params;
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const caseQuery = useCaseQuery(chatId, caseId);
  const { submitSide, leaveCase } = useCaseMutations(chatId, caseId);
  const ownSide = caseQuery.data?.sides.find((side) => side.userId === userId);
  const storedStatement = ownSide?.statement ?? '';
  const [editedStatement, setEditedStatement] = useState<string | null>(null);
  const statement = editedStatement ?? storedStatement;
  const allowLeaving = useDiscardConfirmation(statement !== storedStatement);

  const closeScreen = () => {
    allowLeaving();
    navigation.goBack();
  };
  const confirmLeaving = async () => {
    const isConfirmed =
      (storedStatement === '' && statement.trim() === '') ||
      (await requestConfirmation({
        title: t('case.leaveTitle'),
        message: t('case.leaveMessage'),
        confirmLabel: t('case.leaveConfirm'),
        destructive: true,
      }));
    if (isConfirmed) leaveCase.mutate(undefined, { onSuccess: closeScreen });
  };

  return (
    <Screen
      header={<StackHeader title={t('case.sideTitle')} backIcon="close" />}
      footer={
        caseQuery.data && (
          <Button
            label={t('case.submitSide')}
            disabled={!isOnline || statement.trim() === ''}
            loading={submitSide.isPending}
            onPress={() => submitSide.mutate(statement, { onSuccess: closeScreen })}
          />
        )
      }
    >
      <QueryState query={caseQuery}>
        {({ question }) => (
          <>
            <Card tint={roomAppearances.settle.tint} style={styles.question}>
              <Text variant="overline" color="onTint">
                {t('case.caption')}
              </Text>
              <Text variant="heading" color="onTint" numberOfLines={6}>
                {question || t('case.deletedQuestion')}
              </Text>
            </Card>
            <TextField
              autoFocus
              multiline
              label={t('case.sideLabel')}
              hint={t('case.sideHint')}
              maxLength={MAX_STATEMENT_LENGTH}
              value={statement}
              onChangeText={setEditedStatement}
              style={styles.statement}
            />
            {ownSide && (
              <Button
                label={t('case.leave')}
                variant="ghost"
                disabled={!isOnline}
                loading={leaveCase.isPending}
                onPress={confirmLeaving}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  question: { gap: spacing.xs, padding: spacing.lg },
  statement: { minHeight: 140 },
}));
