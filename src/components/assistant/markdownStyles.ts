import { Platform } from 'react-native';

import { createStyles } from '../../theme';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The keys are the node types of react-native-markdown-display. */
export const useMarkdownStyles = createStyles(({ colors, fonts, radii, spacing, typography }) => {
  const heading = { ...typography.heading, marginTop: spacing.xs };
  const subheading = { ...typography.message, fontFamily: fonts.semibold };
  const code = { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: colors.inset };
  const codeBlock = { ...code, padding: spacing.md, borderRadius: radii.sm };
  const listMarker = { minWidth: spacing.xl, color: colors.textMuted };
  const tableCell = { ...typography.secondary, flex: 1, padding: spacing.sm };
  return {
    body: { ...typography.message, color: colors.text, gap: spacing.sm },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    paragraph: {},
    strong: { fontFamily: fonts.semibold },
    em: { fontStyle: 'italic' },
    link: { color: colors.accentText, fontFamily: fonts.regular, textDecorationLine: 'underline' },
    blockquote: {
      gap: spacing.sm,
      paddingStart: spacing.md,
      borderStartWidth: 3,
      borderColor: colors.border,
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: { ...listMarker, paddingStart: spacing.xs, fontFamily: fonts.bold },
    ordered_list_icon: { ...listMarker, paddingEnd: spacing.xs, fontFamily: fonts.medium },
    bullet_list_content: { flex: 1, gap: spacing.xs },
    ordered_list_content: { flex: 1, gap: spacing.xs },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    hr: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
    table: { borderTopWidth: 1, borderColor: colors.border },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: { ...tableCell, fontFamily: fonts.semibold },
    td: tableCell,
  };
});
