import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROOM_TYPES, type RoomType } from '../../api/chats';
import { createStyles, roomAppearances } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface RoomTypePickerProps {
  value: RoomType;
  onChange: (roomType: RoomType) => void;
  disabledTypes?: RoomType[];
}

export function RoomTypePicker({ value, onChange, disabledTypes = [] }: RoomTypePickerProps) {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('form.roomType')} style={styles.grid}>
        {ROOM_TYPES.map((roomType) => {
          const isSelected = roomType === value;
          return (
            <Touchable
              key={roomType}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`common:roomTypes.${roomType}`)}
              accessibilityHint={t(`roomDescriptions.${roomType}`)}
              disabled={disabledTypes.includes(roomType)}
              onPress={() => onChange(roomType)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <IconTile {...roomAppearances[roomType]} size={44} />
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                align="center"
                style={styles.label}
              >
                {t(`common:roomTypes.${roomType}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text aria-live="polite" variant="secondary" color="textMuted" style={styles.description}>
        {t(`roomDescriptions.${value}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radii.lg,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  // Makes the options equally wide, until larger text widens one instead of breaking its name.
  label: { minWidth: 96 },
  selectedOption: { borderColor: colors.text, backgroundColor: colors.canvas },
  // Two lines, so that the form does not shift when the selection changes.
  description: { minHeight: 40 },
}));
