import Markdown, { MarkdownIt, type RenderRules } from '@ronradtke/react-native-markdown-display';
import { Platform, Text, View, type ViewProps } from 'react-native';

import { openExternalUrl } from '../../services/externalLinks';
import { useMarkdownStyles } from './markdownStyles';

const SAFE_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
// Matches if the first letter is Hebrew or Arabic. Lists and quotes are then mirrored.
const RIGHT_TO_LEFT_PATTERN = /^[^a-z\u00c0-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/i;
const RIGHT_TO_LEFT_PROPS = Platform.select<ViewProps & { dir?: 'rtl' }>({
  web: { dir: 'rtl' },
  default: { style: { direction: 'rtl' } },
});

// With the image rule disabled, an image is parsed as a link, so nothing is fetched.
const markdownParser = new MarkdownIt({ typographer: true }).disable('image');
markdownParser.validateLink = (url) => SAFE_LINK_PATTERN.test(url);

const renderRules: RenderRules = {
  textgroup: (node, children) => (
    <Text key={node.key} maxFontSizeMultiplier={2}>
      {children}
    </Text>
  ),
  // The default rule uses a Pressable, which cannot wrap across lines.
  link: (node, children) => (
    <Text key={node.key} role="link" onPress={() => openExternalUrl(node.attributes.href)}>
      {children}
    </Text>
  ),
};

/** Renders model output. It loads no images and links only to http, https, mailto and tel. */
export function AssistantMarkdown({ text }: { text: string }) {
  const styles = useMarkdownStyles();
  return (
    <View {...(RIGHT_TO_LEFT_PATTERN.test(text) && RIGHT_TO_LEFT_PROPS)}>
      <Markdown markdownit={markdownParser} rules={renderRules} style={styles} mergeStyle={false}>
        {text}
      </Markdown>
    </View>
  );
}
