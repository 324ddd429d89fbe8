import Markdown, { MarkdownIt, type RenderRules } from '@ronradtke/react-native-markdown-display';
import { Text } from 'react-native';

import { openExternalUrl } from '../../services/externalLinks';
import { useMarkdownStyles } from './markdownStyles';

const SAFE_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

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
    <Markdown markdownit={markdownParser} rules={renderRules} style={styles} mergeStyle={false}>
      {text}
    </Markdown>
  );
}
