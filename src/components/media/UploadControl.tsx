import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutbox } from '../../hooks/thread/useOutbox';
import { useUploadStore } from '../../stores/uploadStore';
import { createStyles, layout } from '../../theme';
import { IconButton } from '../IconButton';

const RING_SIZE = 38;
const RING_WIDTH = 3;
const RING_INSET = (layout.touchTarget - RING_SIZE) / 2;

/** A cancel button inside a ring that fills as the upload progresses. */
export function UploadControl({ clientId, fileName }: { clientId: string; fileName: string }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const outbox = useOutbox();
  const progress = useUploadStore(({ activeUpload }) =>
    activeUpload?.clientId === clientId ? activeUpload.progress : 0,
  );
  return (
    <View style={styles.disc}>
      <View
        accessible
        role="progressbar"
        aria-label={t('upload.progress', { name: fileName })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.track}
      >
        <HalfRing progress={Math.min(1, progress * 2)} rotationDegrees={0} />
        <HalfRing progress={Math.max(0, progress * 2 - 1)} rotationDegrees={180} />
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

/**
 * Fills the right half of the ring by turning an arc into a clipping view. An SVG would add its
 * library to the web app's start-up.
 */
function HalfRing({ progress, rotationDegrees }: { progress: number; rotationDegrees: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.half, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
      <View style={styles.clip}>
        <View style={[styles.arc, { transform: [{ rotate: `${progress * 180 - 135}deg` }] }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => {
  const ring = {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: RING_WIDTH,
    borderRadius: RING_SIZE / 2,
  };
  return {
    disc: { borderRadius: radii.pill, backgroundColor: colors.panel },
    track: {
      ...ring,
      position: 'absolute',
      top: RING_INSET,
      left: RING_INSET,
      borderColor: colors.border,
    },
    half: { position: 'absolute', inset: -RING_WIDTH, alignItems: 'flex-end' },
    clip: { width: RING_SIZE / 2, alignItems: 'flex-end', overflow: 'hidden' },
    arc: {
      ...ring,
      borderColor: colors.transparent,
      borderTopColor: colors.accent,
      borderRightColor: colors.accent,
    },
  };
});
