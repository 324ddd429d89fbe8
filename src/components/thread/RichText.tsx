import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { showToast } from '../../stores/toastStore';
import { Text } from '../Text';
import { splitTextSegments } from './textSegments';

interface RichTextProps {
  text: string;
  mentionedNames: string[];
  isInverted: boolean;
  onLongPress?(): void;
}

/** A member's text with tappable links and emphasized mentions. Nothing else in it is markup. */
export function RichText({ text, mentionedNames, isInverted, onLongPress }: RichTextProps) {
  const { t } = useTranslation(['thread', 'common']);
  const emphasisColor = isInverted ? 'onInverse' : 'accentText';

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('message.linkFailed')));
  }

  return (
    <Text variant="message" color={isInverted ? 'onInverse' : 'text'}>
      {splitTextSegments(text, [t('common:appName'), ...mentionedNames]).map((segment, index) => {
        if (segment.type === 'plain') return segment.text;
        return segment.type === 'link' ? (
          <Text
            key={index}
            role="link"
            color={emphasisColor}
            onPress={() => openLink(segment.url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          <Text key={index} weight="medium" color={emphasisColor}>
            {segment.text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
