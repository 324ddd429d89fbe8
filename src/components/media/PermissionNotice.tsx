import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { IconName } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';

const REASONS = {
  camera: { icon: 'camera-outline', isDenial: true },
  microphone: { icon: 'mic-off-outline', isDenial: true },
  speech: { icon: 'mic-off-outline', isDenial: true },
  noRecorder: { icon: 'mic-off-outline', isDenial: false },
  noRecognizer: { icon: 'mic-off-outline', isDenial: false },
} as const satisfies Record<string, { icon: IconName; isDenial: boolean }>;

interface PermissionNoticeProps {
  reason: keyof typeof REASONS;
  /** What the user can do without the permission. */
  alternative: ButtonProps;
}

export function PermissionNotice({ reason, alternative }: PermissionNoticeProps) {
  const { t } = useTranslation(['media', 'common']);
  const { icon, isDenial } = REASONS[reason];
  const isBrowser = Platform.OS === 'web';
  const message = t(`permission.${reason}.message`);
  return (
    <EmptyState
      icon={icon}
      tint="coral"
      title={t(`permission.${reason}.title`)}
      message={isDenial && isBrowser ? `${message} ${t('permission.browserHint')}` : message}
      action={alternative}
    >
      {isDenial && !isBrowser && (
        <Button
          variant="ghost"
          label={t('common:actions.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </EmptyState>
  );
}
