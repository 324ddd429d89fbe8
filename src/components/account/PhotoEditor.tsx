import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeAvatar, useRemoveAvatar } from '../../hooks/account/useAvatar';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';

/** Changes the profile photo at once, without the form's Save button. */
export function PhotoEditor() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const user = useCurrentUser();
  const changeAvatar = useChangeAvatar();
  const removeAvatar = useRemoveAvatar();
  const hasPhoto = user.avatarUrl !== null;
  return (
    <View style={styles.editor}>
      <Avatar person={user} size={112} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="image-outline"
          label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
          loading={changeAvatar.isPending}
          onPress={() => changeAvatar.mutate()}
        />
        {hasPhoto && (
          <Button
            variant="secondary"
            size="small"
            label={t('profile.removePhoto')}
            loading={removeAvatar.isPending}
            onPress={() => removeAvatar.mutate()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  editor: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
