import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_REGULAR_TITLE_WINDOW_WIDTH = 360;

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'actions.back' },
  close: { icon: 'close', labelKey: 'actions.close' },
  down: { icon: 'chevron-down', labelKey: 'actions.close' },
} as const;

interface StackHeaderProps {
  title: string;
  /** Shrinks the title in a narrow window and lets it wrap, instead of truncating it. */
  showsFullTitle?: boolean;
  subtitle?: string;
  backIcon?: keyof typeof BACK_BUTTONS | 'none';
  /** Defaults to going back in the stack. */
  onBack?: () => void;
  onTitlePress?: () => void;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  showsFullTitle = false,
  subtitle,
  backIcon = 'back',
  onBack,
  onTitlePress,
  actions,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isTitleSmall = showsFullTitle && width / fontScale < MIN_REGULAR_TITLE_WINDOW_WIDTH;
  const backButton = backIcon === 'none' ? null : BACK_BUTTONS[backIcon];
  const titlesStyle = [styles.titles, backButton === null && styles.titlesAtEdge];
  const titles = (
    <>
      <Text
        role="heading"
        variant={isTitleSmall ? 'label' : 'heading'}
        weight="semibold"
        numberOfLines={showsFullTitle ? 2 : 1}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <HeaderBar>
      {backButton && (
        <IconButton
          icon={backButton.icon}
          label={t(backButton.labelKey)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={titlesStyle}>
          {titles}
        </Touchable>
      ) : (
        <View style={titlesStyle}>{titles}</View>
      )}
      {actions}
    </HeaderBar>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  titles: {
    flex: 1,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
  },
  titlesAtEdge: { marginStart: 10 },
}));
