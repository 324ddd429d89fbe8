import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../../services/externalLinks';
import { createStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function OpenStreetMapCredit() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={() => openExternalUrl(COPYRIGHT_URL)} style={styles.link}>
      <Text variant="micro" color="textMuted" align="center">
        {t('places.credit')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ layout }) => ({
  link: { minHeight: layout.touchTarget, justifyContent: 'center' },
}));
