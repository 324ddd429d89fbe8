import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useOutbox } from '../../hooks/thread/useOutbox';
import { useUploadStore } from '../../stores/uploadStore';
import { useTheme } from '../../theme';
import { IconButton } from '../IconButton';

const SIZE = 44;
const CENTER = SIZE / 2;
const RADIUS = 17;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A cancel button inside a ring that fills as the upload progresses. */
export function UploadControl({ clientId, fileName }: { clientId: string; fileName: string }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const outbox = useOutbox();
  const progress = useUploadStore(({ activeUpload }) =>
    activeUpload?.clientId === clientId ? activeUpload.progress : 0,
  );
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 3, fill: 'none' };
  return (
    <View>
      <View
        accessible
        role="progressbar"
        aria-label={t('upload.progress', { name: fileName })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.panel} />
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      <IconButton
        icon="close"
        iconSize={18}
        label={t('upload.cancel')}
        onPress={() => outbox.remove(clientId)}
      />
    </View>
  );
}
