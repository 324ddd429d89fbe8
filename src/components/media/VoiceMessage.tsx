import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { Attachment } from '../../api/attachments';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { seekVoice } from '../../services/media/voicePlayer';
import { createStyles, useTheme } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoiceMessageProps {
  chatId: string;
  attachment: Attachment;
  isOwn: boolean;
  onLongPress(): void;
}

export function VoiceMessage({ chatId, attachment, isOwn, onLongPress }: VoiceMessageProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const styles = useStyles();
  const { playback, togglePlayback } = useVoicePlayback(chatId, attachment.id);
  const [waveformWidth, setWaveformWidth] = useState(1);
  // A browser's press event has no position, so it is read when the press starts.
  const pressedX = useRef(0);
  const durationMs = attachment.durationMs ?? 0;
  const positionMs = playback?.positionMs ?? 0;
  const isPlaying = playback !== null && playback.status !== 'paused';
  const contentColor = isOwn ? 'onInverse' : 'text';

  function seekTo(newPositionMs: number): void {
    if (playback) seekVoice(Math.min(durationMs, Math.max(0, newPositionMs)));
    else togglePlayback();
  }

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Touchable
        aria-label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        onPress={togglePlayback}
        onLongPress={onLongPress}
        style={styles.button}
      >
        <View style={styles.disc}>
          {playback?.status === 'loading' ? (
            <ActivityIndicator color={colors.onTint} />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} size={18} color="onTint" />
          )}
        </View>
      </Touchable>
      <Pressable
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionMs + SEEK_STEP_MS * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWaveformWidth(nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => {
          pressedX.current = nativeEvent.locationX ?? 0;
        }}
        onPress={() => seekTo((pressedX.current / waveformWidth) * durationMs)}
        onLongPress={onLongPress}
        style={styles.waveform}
      >
        <Waveform
          levels={attachment.waveform}
          height={26}
          barWidth={2}
          color={contentColor}
          progress={playback ? positionMs / durationMs : 1}
        />
      </Pressable>
      <Text variant="caption" color={contentColor} style={styles.time}>
        {formatDuration(playback ? positionMs / 1000 : Math.round(durationMs / 1000))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  bubble: {
    width: 256,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingEnd: 14,
    borderRadius: radii.xl,
  },
  own: { backgroundColor: colors.inverse, borderBottomEndRadius: 6 },
  other: { backgroundColor: colors.inset, borderBottomStartRadius: 6 },
  button: { padding: spacing.xs },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  // With `box-only`, `locationX` is relative to the waveform and not to one of its bars.
  waveform: {
    flex: 1,
    pointerEvents: 'box-only',
    height: layout.touchTarget,
    justifyContent: 'center',
  },
  time: { minWidth: 34, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
